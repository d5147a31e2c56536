import type { Bilingual, Language } from '@huacal/contract';
import type { Context } from '../core/context';

/** Whoever changes what is collected or kept changes this text too. */
export function privacyNotice({ operator, rules }: Context, language: Language) {
  const sections: Bilingual<[title: string, body: string][]> = {
    es: [
      [
        'Quién cuida tus datos',
        `${operator.name} opera Huacal en su propio servidor y es responsable de tus datos. Contacto: ${operator.contact}.`,
      ],
      [
        'Qué guardamos',
        'Tu número, nombre, idioma, ajustes de avisos y, si lo das, tu correo. Tus direcciones con su ubicación, pedidos, notas, mensajes, reportes y calificaciones. Un identificador al azar de tu teléfono y otro para enviarte avisos. De una tienda: ubicación, horario, menú, fotos y ventas. De un repartidor: vehículo, última ubicación, ganancias y efectivo.',
      ],
      [
        'Para qué',
        'Para darte acceso, preparar, entregar y cobrar pedidos, avisarte de cada paso y llevar las cuentas. No vendemos tus datos ni usamos publicidad o rastreadores.',
      ],
      [
        'Ubicación',
        'Si eres cliente, la usamos para buscar tiendas y solo la guardamos en una dirección tuya. Si eres repartidor, se envía mientras estás en línea, aun con el teléfono bloqueado; guardamos solo la última, y la ve el cliente del pedido que llevas.',
      ],
      [
        'Quién ve qué',
        'La tienda ve tu nombre, pedido y calificación. El repartidor ve tu colonia y, al aceptar, tu nombre y dirección. Los tres ven el chat. Ninguno ve tu número; el operador sí. Las llamadas no se graban. La compañía telefónica recibe tu número para entregarte los SMS.',
      ],
      [
        'Tarjetas',
        'Escribes tu tarjeta en la página de pagos del operador, que la pasa a su procesador. Huacal guarda solo la marca, los últimos cuatro dígitos, una referencia y el resultado de cada cobro.',
      ],
      [
        'Eliminar tus datos',
        `Pídelo en Perfil, sin pedidos en curso. Borramos al momento tu número, nombre, correo, direcciones, notas, mensajes, comentarios y tarjeta. Los importes y productos de los pedidos, y el nombre y lugar de una tienda, se conservan sin tus datos, por contabilidad. Si hay dinero pendiente, solo el operador conserva tu nombre y número hasta saldarlo, ${rules.deletionDays} días como máximo. Una huella ilegible de tu número y de tu red dura un día, para limitar el envío de códigos.`,
      ],
      [
        'Tus derechos',
        `Para acceder a tus datos, rectificarlos, cancelarlos u oponerte a su uso, escribe a ${operator.contact}.`,
      ],
    ],
    en: [
      [
        'Who holds your data',
        `${operator.name} runs Huacal on its own server and answers for your data. Contact: ${operator.contact}.`,
      ],
      [
        'What we keep',
        'Your number, name, language, notification settings and, if you give it, your e-mail. Your addresses with their pins, orders, notes, messages, reports and ratings. One random identifier for your phone and another for notifications. For a store: location, hours, menu, photos and sales. For a driver: vehicle, last position, earnings and cash.',
      ],
      [
        'What for',
        'To sign you in, to prepare, deliver and charge orders, to tell you of each step and to keep the books. We do not sell your data, and use no advertising or trackers.',
      ],
      [
        'Location',
        "A customer's location is used to find stores, and is kept only in an address that you save. A driver's is sent while online, even with the phone locked; we keep only the last one, and the customer of the order being carried sees it.",
      ],
      [
        'Who sees what',
        'The store sees your name, order and rating. The driver sees your neighbourhood and, after accepting, your name and address. All three see the chat. None sees your number; the operator does. Calls are not recorded. The phone company receives your number to deliver texts.',
      ],
      [
        'Cards',
        "You type your card on the operator's payment page, which passes it to its processor. Huacal keeps only the brand, the last four digits, a reference and the result of each charge.",
      ],
      [
        'Deleting your data',
        `Ask in Profile, with no active order. We erase your number, name, e-mail, addresses, notes, messages, comments and card at once. Orders' amounts and products, and a store's name and place, are kept without your details, for accounting. If money is still owed, only the operator keeps your name and number until it is settled, ${rules.deletionDays} days at most. An unreadable fingerprint of your number and network lasts a day, to limit how many codes are sent.`,
      ],
      [
        'Your rights',
        `To see, correct or cancel your data, or to object to its use, write to ${operator.contact}.`,
      ],
    ],
  };
  return sections[language].map(([title, body]) => ({ title, body }));
}
