import { bilingual } from './bilingual';

export const signIn = bilingual(
  {
    phone: {
      headline: 'De tu pueblo\na tu puerta.',
      lead: 'Entra con tu celular. Te enviamos un código por SMS.',
      label: 'Número de celular',
      placeholder: '10 dígitos',
      abroad: '¿Es de EE. UU. o Canadá? Empieza con +1.',
    },
    code: {
      headline: 'Escribe tu código',
      lead: 'Lo enviamos por SMS al',
      label: 'Código de 6 dígitos',
      incomplete: 'El código tiene 6 dígitos.',
      submit: 'Entrar',
      resendIn: 'Podrás pedir otro en {{seconds}} s',
      resend: 'Enviar otro código',
      resent: 'Enviamos otro código',
    },
    name: {
      headline: '¿Cómo te llamas?',
      lead: 'Así te conocerán la tienda y el repartidor.',
      name: 'Nombre',
      email: 'Correo (opcional)',
      otherNumber: 'Usar otro número',
    },
  },
  {
    phone: {
      headline: 'Your town,\nto your door.',
      lead: 'Sign in with your mobile. We will text you a code.',
      label: 'Phone number',
      placeholder: '10 digits',
      abroad: 'US or Canadian number? Start with +1.',
    },
    code: {
      headline: 'Enter your code',
      lead: 'We texted it to',
      label: '6-digit code',
      incomplete: 'The code has 6 digits.',
      submit: 'Sign in',
      resendIn: 'You can ask for another in {{seconds}} s',
      resend: 'Send another code',
      resent: 'We sent another code',
    },
    name: {
      headline: 'What’s your name?',
      lead: 'The store and the driver will know you by it.',
      name: 'Name',
      email: 'E-mail (optional)',
      otherNumber: 'Use another number',
    },
  },
);
