import { bilingual } from './bilingual';

export const door = bilingual(
  {
    preview: {
      title: '¿El pin está en tu puerta?',
      noReference: 'Sin referencia. Agrega una para que te encuentren.',
      edit: 'Corregir el pin o la referencia',
    },
    correction: {
      action: 'Corregir dirección',
      hint: 'Puedes mover el pin hasta {{meters}} m. Solo cambia este pedido.',
      save: 'Guardar corrección',
      saved: 'Dirección corregida',
      tag: 'Dirección corregida',
    },
    maps: { open: 'Abrir en Mapas', missing: 'Este teléfono no tiene una app de mapas.' },
    far: {
      title: 'Estás a {{distance}} del pin',
      message: '¿Seguro que entregaste el pedido #{{code}}? Huacal verá la distancia.',
    },
  },
  {
    preview: {
      title: 'Is the pin on your door?',
      noReference: 'No reference. Add one so that the driver finds you.',
      edit: 'Fix the pin or the reference',
    },
    correction: {
      action: 'Correct the address',
      hint: 'You can move the pin up to {{meters}} m. Only this order changes.',
      save: 'Save correction',
      saved: 'Address corrected',
      tag: 'Corrected address',
    },
    maps: { open: 'Open in Maps', missing: 'This phone has no maps app.' },
    far: {
      title: 'You are {{distance}} from the pin',
      message: 'Are you sure that you delivered order #{{code}}? Huacal will see the distance.',
    },
  },
);
