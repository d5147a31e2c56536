import type { Bilingual, Language } from '@huacal/contract';
import type { Context } from '../core/context';

/** Update this text with any change to the data that the server or the app stores. */
export function buildPrivacyNotice({ operator, rules, publicUrl }: Context, language: Language) {
  const sections: Bilingual<[title: string, body: string][]> = {
    es: [
      [
        'Quién cuida tus datos',
        `${operator.name} opera Huacal en su propio servidor y es responsable de tus datos. Contacto: ${operator.contact}.`,
      ],
      [
        'Qué guardamos',
        'Tu número, nombre, idioma, ajustes de avisos y, si lo das, tu correo. Tus direcciones con su ubicación, pedidos, notas, mensajes, reportes y calificaciones. Un identificador al azar de tu teléfono, otro para enviarte avisos y las fechas de tu último acceso y de tu aceptación de los términos. Tus avisos, hasta 3 días. Las decisiones y notas del operador sobre tu cuenta y tus pedidos.',
      ],
      [
        'Si vendes o repartes',
        'De una tienda guardamos su nombre, dirección, ubicación, horario, menú, fotos y ventas. Mientras una tienda aparece en Huacal, su nombre, dirección, horario, menú y fotos están en una página pública de internet. De un repartidor, su vehículo, última ubicación, ganancias y efectivo. Si una tienda te invita a su personal, guardamos el número que escribió. Si aceptas, la tienda ve tu nombre y número, y sus clientes y repartidores, tu nombre.',
      ],
      [
        'Identidad y cuenta bancaria',
        'De quien vende o reparte guardamos el nombre legal, la CLABE, el RFC, la CURP y el domicilio fiscal que nos dé; de un repartidor, también sus placas, su contacto de emergencia y su tiempo en línea. Sirven para saber quién eres, pagarte y llevar la contabilidad. Solo los ven tú y el operador, que pasa lo necesario a su banco y a su contador; el cliente ve las placas mientras llevas su pedido. Puedes corregirlos en Perfil. Se borran al retirar tu solicitud o eliminar tu cuenta, salvo el tiempo en línea, que queda sin tus datos.',
      ],
      [
        'Para qué',
        'Para darte acceso, preparar, entregar y cobrar pedidos, avisarte de cada paso y llevar las cuentas. No vendemos tus datos ni usamos publicidad o rastreadores.',
      ],
      [
        'Ubicación',
        'Si eres cliente, la usamos para buscar tiendas y solo la guardamos en tus direcciones y en los pedidos que van a ellas. Si eres repartidor, se envía mientras estás en línea o llevas un pedido, aun con el teléfono bloqueado; guardamos solo la última, y la ve el cliente de ese pedido.',
      ],
      [
        'Quién ve qué',
        'La tienda y tu repartidor ven tu nombre, colonia, pedido y calificación; solo el repartidor ve tu dirección, hasta que termina el pedido. Los repartidores cercanos ven la colonia y los importes. Los tres del pedido ven el chat, y el nombre y vehículo del repartidor. Ninguno ve tu número; el operador puede verlo todo. Las llamadas no se graban. La compañía telefónica recibe tu número para entregarte los SMS.',
      ],
      [
        'Tarjetas',
        'Escribes tu tarjeta en la página de pagos del operador, que la pasa a su procesador. Huacal guarda solo la marca, los últimos cuatro dígitos, una referencia y el resultado de cada cobro.',
      ],
      [
        'En tu teléfono',
        'Para funcionar sin señal, la app guarda tu sesión, perfil, direcciones, carrito, pedidos, mensajes y cuentas, y el menú y las fotos por enviar de tu tienda. Al cerrar sesión se borran; quedan el idioma, el identificador al azar y las fotos públicas de los menús. El micrófono se usa solo en llamadas. A las fotos que subes les quitamos la ubicación.',
      ],
      [
        'Eliminar tus datos',
        `Pídelo en Perfil o en ${publicUrl}/delete-account, sin pedidos en curso. Borramos al momento tu número, nombre, correo, direcciones, ubicación, notas, mensajes, comentarios, fotos y tarjeta. Si hay dinero pendiente, solo el operador conserva tu nombre y número hasta saldarlo, ${rules.deletionDays} días como máximo. En lo que otros escribieron tachamos tu nombre completo, número y correo; si el pedido de otra persona sigue en curso, en cuanto termine. A los ${rules.deletionDays} días borramos todo el chat de tus pedidos.`,
      ],
      [
        'Qué queda después',
        `Por contabilidad y sin tus datos: fechas, productos, distancias, importes y estrellas de los pedidos; nombre, lugar, horario y menú de una tienda; el tipo de vehículo de un repartidor. Una huella ilegible de tu número y de tu red dura un día, para limitar el envío de códigos. La de tu número dura ${rules.deletionDays} días, para que una cuenta nueva no borre una suspensión, una deuda o pedidos en efectivo sin pagar. Los respaldos del operador duran hasta 30 días.`,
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
        'Your number, name, language, notification settings and, if you give it, your e-mail. Your addresses with their pins, orders, notes, messages, reports and ratings. One random identifier for your phone, another for notifications, and when you accepted the terms and last used the app. Your notifications, for up to 3 days. The operator’s decisions and notes on your account and orders.',
      ],
      [
        'If you sell or deliver',
        'For a store we keep its name, address, location, hours, menu, photos and sales. While a store is listed on Huacal, its name, address, hours, menu and photos are on a public web page. For a driver, their vehicle, last position, earnings and cash. If a store invites you to its staff, we keep the number that it typed. If you accept, the store sees your name and number, and its customers and drivers your name.',
      ],
      [
        'Identity and bank account',
        'From whoever sells or delivers we keep the legal name, CLABE, RFC, CURP and fiscal address that they give; from a driver, also their plate, emergency contact and time online. They serve to know who you are, to pay you and to keep the books. Only you and the operator see them, and the operator passes what is needed to its bank and its accountant; the customer sees the plate while you carry their order. You can correct them in Profile. They are erased when you withdraw your application or delete your account, except for the time online, which stays without your details.',
      ],
      [
        'What for',
        'To sign you in, to prepare, deliver and charge orders, to tell you of each step and to keep the books. We do not sell your data, and use no advertising or trackers.',
      ],
      [
        'Location',
        "A customer's location is used to find stores, and is kept only in the addresses that you save and the orders sent to them. A driver's is sent while online or on a delivery, even with the phone locked; we keep only the last one, and that order's customer sees it.",
      ],
      [
        'Who sees what',
        'The store and your driver see your name, neighbourhood, order and rating; only the driver sees your address, until the order ends. Nearby drivers see the neighbourhood and the amounts. All three on an order see the chat, and the driver’s name and vehicle. None sees your number; the operator can see everything. Calls are not recorded. The phone company receives your number to deliver texts.',
      ],
      [
        'Cards',
        "You type your card on the operator's payment page, which passes it to its processor. Huacal keeps only the brand, the last four digits, a reference and the result of each charge.",
      ],
      [
        'On your phone',
        'To work without signal, the app stores your sign-in, profile, addresses, cart, orders, messages and balances, and your store’s menu and unsent photos. Signing out erases them; the language, the random identifier and public menu photos stay. The microphone is used only in calls. We remove the location from photos that you upload.',
      ],
      [
        'Deleting your data',
        `Ask in Profile or at ${publicUrl}/delete-account, with no active order. We erase your number, name, e-mail, addresses, position, notes, messages, comments, photos and card at once. If money is still owed, only the operator keeps your name and number until it is settled, ${rules.deletionDays} days at most. In what others wrote we strike out your full name, number and e-mail; on someone else’s active order, as soon as it ends. After ${rules.deletionDays} days we erase the whole chat of your orders.`,
      ],
      [
        'What stays afterwards',
        `For accounting, and without your details: orders’ dates, products, distances, amounts and stars; a store’s name, place, hours and menu; a driver’s kind of vehicle. An unreadable fingerprint of your number and network lasts a day, to limit how many codes are sent. That of your number lasts ${rules.deletionDays} days, so that a new account does not clear a suspension, a debt or unpaid cash orders. The operator’s backups last up to 30 days.`,
      ],
      [
        'Your rights',
        `To see, correct or cancel your data, or to object to its use, write to ${operator.contact}.`,
      ],
    ],
  };
  return sections[language].map(([title, body]) => ({ title, body }));
}
