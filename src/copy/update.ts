import { bilingual } from './bilingual';

export const update = bilingual(
  {
    title: 'Actualiza Huacal',
    message: 'Esta versión ya no puede enviar ni recibir pedidos. Instala la nueva para seguir.',
    action: 'Actualizar',
    dataPreserved: 'No desinstales la app: así conservas tu sesión y lo que falta por enviar.',
    contact: '¿No puedes actualizar? Escribe a {{contact}}',
    noLink: 'Busca Huacal en la tienda de apps de tu teléfono.',
    suggestion: 'Actualiza Huacal para ver toda la información.',
    orderChanged: 'Tu pedido cambió',
    unknownValue: 'Actualiza la app',
  },
  {
    title: 'Update Huacal',
    message: 'This version can no longer send or receive orders. Install the new one to continue.',
    action: 'Update',
    dataPreserved: "Don't uninstall the app: you stay signed in and keep what is still unsent.",
    contact: "Can't update? Contact {{contact}}",
    noLink: "Look for Huacal in your phone's app store.",
    suggestion: 'Update Huacal to see all the information.',
    orderChanged: 'Your order changed',
    unknownValue: 'Update the app',
  },
);
