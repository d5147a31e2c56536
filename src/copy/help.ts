import { bilingual } from './bilingual';

export const help = bilingual(
  {
    title: 'Ayuda',
    operatedBy: 'Opera Huacal en {{town}}',
    call: 'Llamar',
    cannotCall: 'Este equipo no puede hacer llamadas.',
    address: 'Dirección',
    contact: 'Contacto',
    orderTitle: '¿Es sobre un pedido?',
    orderMessage: 'Abre el pedido y reporta el problema. Ahí verás nuestra respuesta.',
    terms: 'Términos',
    termsTitle: 'Términos y condiciones',
    consent: 'Al continuar aceptas los términos y el aviso de privacidad.',
    applicationConsent: 'Al enviar tu solicitud los aceptas.',
  },
  {
    title: 'Help',
    operatedBy: 'Runs Huacal in {{town}}',
    call: 'Call',
    cannotCall: 'This device cannot make calls.',
    address: 'Address',
    contact: 'Contact',
    orderTitle: 'Is it about an order?',
    orderMessage: 'Open the order and report the problem. You will read our answer there.',
    terms: 'Terms',
    termsTitle: 'Terms and conditions',
    consent: 'By continuing you accept the terms and the privacy notice.',
    applicationConsent: 'You accept them by applying.',
  },
);
