// With the option `logCommits`, the dev entry logs "commit <GameChanges as JSON>" after each autosave.
const COMMIT_PREFIX = 'commit ';

/** Returns the changes in the console `message`, or null when it is not a commit. */
export function parseCommit(message) {
  const text = message.text();
  return text.startsWith(COMMIT_PREFIX) ? JSON.parse(text.slice(COMMIT_PREFIX.length)) : null;
}

/** Resolves to the next commit that satisfies `predicate`. */
export async function waitForCommit(page, predicate = () => true) {
  const message = await page.waitForEvent('console', (candidate) => {
    const commit = parseCommit(candidate);
    return commit !== null && predicate(commit);
  });
  return parseCommit(message);
}
