import type { Bilingual, CancelCause, Language, ReleaseCause, Role } from '@huacal/contract';

export interface CauseData {
  cause?: CancelCause | ReleaseCause;
  /** The cancelled order had been picked up, so its goods go back to the store. */
  isReturn?: boolean;
}

/** At most 36 characters each, so that a customer's notification fits in one SMS. */
const CAUSES: Partial<Record<NonNullable<CauseData['cause']>, Bilingual<string>>> = {
  silent_driver: { es: 'Perdimos la señal del repartidor.', en: "We lost the driver's signal." },
  preparing_too_long: { es: 'No estuvo listo a tiempo.', en: 'It was not ready in time.' },
  no_driver: { es: 'Ningún repartidor lo tomó.', en: 'No driver took it.' },
  nobody_at_door: { es: 'Nadie abrió la puerta.', en: 'Nobody came to the door.' },
  cannot_prepare: { es: 'La tienda no pudo prepararlo.', en: 'The store could not prepare it.' },
  customer_gave_up: { es: 'No hubo repartidor a tiempo.', en: 'No driver came in time.' },
  store_gave_up: { es: 'No hubo repartidor a tiempo.', en: 'No driver came in time.' },
  customer_withdrew: {
    es: 'El cliente no aceptó los cambios.',
    en: 'The customer declined the changes.',
  },
  refused_to_pay: { es: 'No se pagó en la puerta.', en: 'It was not paid for at the door.' },
  not_collected: { es: 'No se recogió a tiempo.', en: 'It was not collected in time.' },
  delivery_reversed: {
    es: 'Se marcó entregado por error.',
    en: 'It was wrongly marked delivered.',
  },
};

const RETURN_INSTRUCTIONS: Record<Exclude<Role, 'customer'>, Bilingual<string>> = {
  store: { es: 'El repartidor te lo devuelve.', en: 'The driver is bringing it back.' },
  driver: { es: 'Devuélvelo a la tienda.', en: 'Take it back to the store.' },
};

/** Puts `cause`, if it has a wording, before `body`, which tells a store or driver what to do. */
export function addCause(
  body: string,
  { cause, isReturn, role, language }: CauseData & { role: Role; language: Language },
): string {
  const causeText = cause && CAUSES[cause]?.[language];
  if (role === 'customer' || cause === 'delivery_reversed') {
    return causeText ?? body;
  }
  const instruction = isReturn ? RETURN_INSTRUCTIONS[role][language] : body;
  return causeText ? `${causeText} ${instruction}` : instruction;
}
