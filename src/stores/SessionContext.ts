import { createRequiredContext } from '../services/createRequiredContext';
import type { GameSession } from './gameSession';

export const [SessionContext, useSession] = createRequiredContext<GameSession>('SessionContext');
