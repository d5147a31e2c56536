import type { Bilingual, Language } from '@huacal/contract';
import type { Context } from '../core/context';

/** The terms that the server's rules imply, followed by the operator's own from `TERMS_FILE`. */
export function buildTerms({ operator, rules }: Context, language: Language) {
  const percent = rules.commissionBasisPoints / 100;
  const contact = [operator.address, operator.contact].filter(Boolean).join('; ');
  const sections: Bilingual<[title: string, body: string | undefined][]> = {
    es: [
      [
        'Quién da el servicio',
        `${operator.name} opera Huacal, que conecta a clientes, tiendas y repartidores. Cada tienda vende sus productos y responde por ellos. Para tener una cuenta debes ser mayor de edad. Contacto: ${contact}.`,
      ],
      [
        'Precios y pago',
        'Los precios están en pesos mexicanos e incluyen impuestos. Antes de pedir ves el total, con envío y propina, y nunca se te cobra más. La propina es voluntaria. Si falta un producto o pesa menos, pagas menos. La factura de los productos se pide a la tienda.',
      ],
      [
        'Cancelaciones y problemas',
        'Puedes cancelar sin costo hasta que la tienda acepte. Las horas de entrega son estimadas. Si algo sale mal, repórtalo desde el pedido: el operador lo revisa, te responde ahí y decide si hay reembolso. Conservas tus derechos ante la Profeco.',
      ],
      [
        'Pedidos en efectivo',
        'Al pedir te comprometes a recibir y pagar. Los pedidos en efectivo tienen un límite, y si no los recibes o no los pagas podemos quitarte esa forma de pago.',
      ],
      [
        'Si vendes',
        `No puedes vender alcohol, tabaco, vapeadores ni otros productos con restricción de edad, medicamentos que requieran receta, ni nada ilegal. Tus precios deben incluir impuestos. La comisión es el ${percent}% de los productos de cada pedido entregado.`,
      ],
      [
        'Si repartes',
        'El envío y la propina son tuyos. El efectivo de los productos es de la tienda y debes entregárselo. Mantén al día tu vehículo y tus placas en Perfil, y lleva los documentos que exija la ley.',
      ],
      [
        'Liquidaciones',
        `El operador paga los saldos de tiendas y repartidores a la CLABE que tengan en Perfil, menos lo que la ley le obligue a retener. Quien deba tiene ${rules.settlementDueDays} días desde cada liquidación para pagar. Cada quien responde por sus impuestos.`,
      ],
      [
        'Tu cuenta',
        'Da datos verdaderos y trata a los demás con respeto. El operador puede suspender una cuenta que incumpla estos términos. Puedes eliminar la tuya en Perfil; eso no borra una deuda.',
      ],
      [`Otras condiciones de ${operator.name}`, operator.terms],
    ],
    en: [
      [
        'Who provides the service',
        `${operator.name} runs Huacal, which connects customers, stores and drivers. Each store sells its own products and answers for them. You must be an adult to have an account. Contact: ${contact}.`,
      ],
      [
        'Prices and payment',
        'Prices are in Mexican pesos and include tax. You see the total, with delivery and tip, before you order, and are never charged more. Tipping is voluntary. If a product is missing or weighs less, you pay less. Ask the store for an invoice for the products.',
      ],
      [
        'Cancellations and problems',
        'You can cancel at no cost until the store accepts. Delivery times are estimates. If something goes wrong, report it from the order: the operator looks into it, answers there and decides on a refund. You keep your rights before Profeco.',
      ],
      [
        'Cash orders',
        'By ordering you agree to receive the order and pay. Cash orders have a limit, and if you do not receive or pay for them we may turn cash off for you.',
      ],
      [
        'If you sell',
        `You may not sell alcohol, tobacco, vapes or other age-restricted goods, prescription medicine, or anything illegal. Your prices must include tax. The commission is ${percent}% of the products in each delivered order.`,
      ],
      [
        'If you deliver',
        'The delivery fee and the tip are yours. Cash for the products belongs to the store, and you must hand it over. Keep your vehicle and plate up to date in Profile, and carry the documents that the law requires.',
      ],
      [
        'Settlements',
        `The operator pays the balances of stores and drivers to the CLABE in their Profile, less what the law requires it to withhold. Whoever owes has ${rules.settlementDueDays} days from each settlement to pay. Everyone answers for their own taxes.`,
      ],
      [
        'Your account',
        'Give true details and treat others with respect. The operator may suspend an account that breaks these terms. You can delete yours in Profile; that does not clear a debt.',
      ],
      [`Further terms of ${operator.name}`, operator.terms],
    ],
  };
  return sections[language].flatMap(([title, body]) => (body ? { title, body } : []));
}
