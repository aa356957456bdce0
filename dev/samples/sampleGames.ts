import type { GameDescription } from './gameBuilder';

const FOUR_NAMES = ['Ana', 'José', 'Lucía', 'Mateo'];
const SEVEN_NAMES = [...FOUR_NAMES, 'José', 'Inés', 'Tito'];

const FOUR_SEAT_ROWS = [
  '25 * 40 30',
  '15 20 115 *',
  '* 10 35 55',
  '40 35 * 60',
  '65 70 45 *',
  '* 45 65 35',
  '30 55 * 45',
  '10 * 25 25',
];

const SEVEN_SEAT_ROWS = [
  '25 * 40 30 15 70 10',
  '15 20 115 * 60 5 35',
  '* 10 35 55 25 45 80',
  '40 35 90 20 * 30 105',
  '65 5 120 45 80 * 15',
  '25 * 40 115 5 60 20',
  '50 85 * 10 35 25 45',
  '20 55 15 30 45 * 10',
];

function describeEcuadorGame(names: string[], rows: string[]): GameDescription {
  return { variationId: 'ec', names, rows };
}

/** The active game of each sample; null for none. */
export const ACTIVE_SAMPLES: Record<string, GameDescription | null> = {
  none: null,
  fourSeats: describeEcuadorGame(FOUR_NAMES, FOUR_SEAT_ROWS.slice(0, 3)),
  sevenSeats: describeEcuadorGame(SEVEN_NAMES, SEVEN_SEAT_ROWS.slice(0, 5)),
  bonusLeft: describeEcuadorGame(FOUR_NAMES, FOUR_SEAT_ROWS.slice(0, 7)),
  tie: describeEcuadorGame(FOUR_NAMES, FOUR_SEAT_ROWS),
  full: describeEcuadorGame(SEVEN_NAMES, SEVEN_SEAT_ROWS),
  gaps: {
    variationId: 'pe',
    names: ['Guillermo', 'Fernanda', 'Rosa'],
    rows: ['* 35 35', '', '20 _ _', '', '', '', '', '* 10 10'],
  },
  // The longest names and the widest numbers.
  limits: {
    variationId: 've',
    names: [
      'María Fernanda de lo',
      'Wenceslao Maximilian',
      'wenceslao maximilian',
      'Bartholomewwwwwwwwww',
      'محمد',
      '👨‍👩‍👧‍👦 🇵🇪',
      'O’Brien',
    ],
    rows: [...Array<string>(7).fill('999 * 888 404 1 20 300'), '999 * 888 404 1 20 _'],
  },
};

/** A long history repeats these games. */
export const FINISHED_SAMPLES: readonly GameDescription[] = [
  describeEcuadorGame(FOUR_NAMES, FOUR_SEAT_ROWS),
  {
    variationId: 'cl',
    names: ['Tito', 'Lucía', 'Inés', 'Rosa', 'Camilo', 'Ana', 'Beto'],
    rows: SEVEN_SEAT_ROWS.slice(0, 7),
  },
  { variationId: 'pe', names: ['Rosa', 'Mateo', 'Beto', 'Inés'], rows: FOUR_SEAT_ROWS.slice(0, 5) },
  { variationId: 'bo', names: ['Inés', 'Tito'], rows: Array<string>(7).fill('* 35') },
  { variationId: 've', names: ['Camilo', 'Ana', 'Rosa', 'Beto'], rows: FOUR_SEAT_ROWS.slice(0, 7) },
];
