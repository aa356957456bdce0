import type { LocalizedText } from '../../domain/language';

export const HEADINGS = {
  equipment: { en: 'What you need', es: 'Qué necesitas' },
  deal: { en: 'The deal', es: 'El reparto' },
  turn: { en: 'Your turn', es: 'Tu turno' },
  melds: { en: 'Melds', es: 'Combinaciones' },
  jokers: { en: 'Jokers', es: 'Comodines' },
  buying: { en: 'Buying', es: 'Compras' },
  layingDown: { en: 'Laying down and laying off', es: 'Bajarse y agregar cartas' },
  goingOut: { en: 'Going out', es: 'Fin de la ronda' },
  scoring: { en: 'Scoring', es: 'Puntaje' },
  houseRules: { en: 'House rules', es: 'Reglas de la casa' },
} satisfies Record<string, LocalizedText>;
