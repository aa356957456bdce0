// Renders the app icon, the Android icons and the splash image from the Logo component.
import { startPreview } from '../e2e/support/preview.mjs';

const IMAGE_SIZE = 1024;

// Android tints the monochrome icon and uses only its alpha channel. This filter makes light pixels
// opaque, and the dark glyphs and the outlines between the cards transparent.
const MONOCHROME_FILTER = `
  <svg width="0" height="0" style="position: absolute">
    <filter id="monochrome" color-interpolation-filters="sRGB">
      <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 3 0 0 -1.5" />
    </filter>
  </svg>`;
const MONOCHROME_CSS = `
  #root { filter: url(#monochrome); background: black; }
  [role=img] > div > div { box-shadow: 0 0 0 18px black !important; }`;

// Android masks an adaptive icon and a splash image to a circle of about two thirds of the size.
const IMAGES = [
  { fileName: 'icon.png', logoScale: 0.84, css: '#root { background: #0F4032; }' },
  { fileName: 'adaptive-icon.png', logoScale: 0.55 },
  { fileName: 'monochrome-icon.png', logoScale: 0.55, css: MONOCHROME_CSS },
  { fileName: 'splash.png', logoScale: 0.7 },
];

const preview = await startPreview();
for (const { fileName, logoScale, css = '' } of IMAGES) {
  const page = await preview.createPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  await page.goto(preview.server.getUrl({ screen: 'logo' }));
  await page.getByRole('img', { name: 'Logo' }).waitFor();
  await page.evaluate(
    (html) => document.body.insertAdjacentHTML('beforeend', html),
    MONOCHROME_FILTER,
  );
  await page.addStyleTag({
    content: `html, body { background: none !important; } [role=img] { scale: ${logoScale}; } ${css}`,
  });
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
}
await preview.close();
