import { ALWAYS, byKilo, choose, daily, item, pesos, soldOut, type DemoStore } from './shorthand';

const ripeness = choose('¿Para cuándo?', 1, 1, { 'Para hoy': 0, 'Para la semana': 0 });
const wrapping = choose('Detalles', 0, 2, { 'Tarjeta con mensaje': 15, 'Florero de vidrio': 70 });

export const shops: DemoStore[] = [
  {
    name: 'Abarrotes El Güero',
    category: 'grocery',
    owner: { name: 'Ernesto Paredes', phone: '+529515550117' },
    near: [300, 540],
    hours: ALWAYS,
    deliveryFeeCents: pesos(18),
    minOrderCents: pesos(50),
    acceptsCard: true,
    wallColor: '#1F5F3A',
    coverPictures: ['basket', 'glass-of-milk', 'canned-food'],
    menu: {
      Básicos: [
        item('Huevo blanco', 46, 'egg', '1 kg'),
        item('Leche entera', 28.5, 'glass-of-milk', '1 litro'),
        item('Tortillas de maíz', 24, 'flatbread', '1 kg'),
        item('Pan de caja', 48, 'bread', 'Grande, 680 g'),
      ],
      Despensa: [
        item('Frijol negro', 38, 'beans', '1 kg'),
        item('Arroz', 29.5, 'cooked-rice', '1 kg'),
        item('Atún en agua', 21, 'canned-food', 'Lata de 140 g'),
        item('Sal de mesa', 14, 'salt', '1 kg'),
      ],
      Cremería: [
        item('Queso fresco', 42, 'cheese-wedge', '250 g'),
        soldOut(item('Mantequilla', 26, 'butter', 'Barra de 90 g')),
      ],
      Limpieza: [
        item('Papel higiénico', 36, 'roll-of-paper', '4 rollos'),
        item('Jabón de lavandería', 23, 'soap', 'Barra de 400 g'),
      ],
    },
  },
  {
    name: 'Frutería La Huerta',
    category: 'grocery',
    owner: { name: 'Josefina Méndez', phone: '+529515550118' },
    near: [-150, -480],
    hours: daily(['07:00-20:00']),
    deliveryFeeCents: pesos(20),
    minOrderCents: pesos(70),
    acceptsCard: false,
    wallColor: '#9A4A0B',
    coverPictures: ['watermelon', 'pineapple', 'avocado'],
    menu: {
      Frutas: [
        item('Mango', 39, 'mango', '1 kg', ripeness),
        item('Plátano', 24, 'banana', '1 kg', ripeness),
        item('Piña miel', 45, 'pineapple', 'Una pieza'),
        soldOut(item('Sandía', 75, 'watermelon', 'Entera, unos 5 kg')),
      ],
      Verduras: [
        item('Aguacate', 42, 'avocado', 'Medio kilo', ripeness),
        byKilo(250, item('Jitomate', 28, 'tomato', 'Saladet')),
        byKilo(250, item('Cebolla', 26, 'onion', 'Blanca')),
        byKilo(50, item('Chile serrano', 56, 'hot-pepper', 'Verde')),
      ],
    },
  },
  {
    name: 'Farmacia San José',
    category: 'pharmacy',
    owner: { name: 'Raúl Cervantes', phone: '+529515550119' },
    near: [330, 250],
    hours: ALWAYS,
    deliveryFeeCents: pesos(30),
    minOrderCents: pesos(0),
    acceptsCard: true,
    wallColor: '#17497A',
    coverPictures: ['pill', 'thermometer', 'lotion-bottle'],
    menu: {
      'Sin receta': [
        item('Paracetamol 500 mg', 28, 'pill', '10 tabletas'),
        item('Antiácido masticable', 42, 'pill', '20 tabletas'),
        item('Suero oral', 26, 'beverage-box', '625 ml'),
        item('Jarabe de miel', 68, 'honey-pot', 'Con propóleo, 120 ml'),
      ],
      Botiquín: [
        item('Venditas adhesivas', 32, 'adhesive-bandage', 'Caja con 20'),
        soldOut(item('Termómetro', 95, 'thermometer', 'Sin mercurio')),
      ],
      'Cuidado personal': [
        item('Protector solar', 149, 'lotion-bottle', 'FPS 50, 125 ml'),
        item('Cepillo dental', 29, 'toothbrush', 'Cerdas suaves'),
        item('Rastrillos', 38, 'razor', 'Paquete con 3'),
        item('Biberón', 79, 'baby-bottle', '240 ml'),
      ],
    },
  },
  {
    name: 'Botica Guadalupe',
    category: 'pharmacy',
    owner: { name: 'Teresa Ibarra', phone: '+529515550120' },
    near: [2050, -420],
    hours: daily(['09:00-14:00', '16:00-21:00'], 'sun'),
    deliveryFeeCents: pesos(35),
    minOrderCents: pesos(40),
    acceptsCard: false,
    wallColor: '#3F3A78',
    coverPictures: ['herb', 'teapot', 'honey-pot'],
    menu: {
      Remedios: [
        item('Té de manzanilla', 24, 'teapot', '25 sobres'),
        item('Árnica en rama', 22, 'herb', 'Manojo'),
        item('Pomada de caléndula', 48, 'jar', '60 g'),
        item('Miel de abeja', 85, 'honey-pot', '500 g'),
      ],
      Higiene: [
        item('Jabón neutro', 19, 'soap', 'Barra de 100 g'),
        item('Gel antibacterial', 34, 'lotion-bottle', '250 ml'),
      ],
    },
  },
  {
    name: 'Panadería La Espiga',
    category: 'other',
    owner: { name: 'Felipe Navarro', phone: '+529515550121' },
    near: [480, -210],
    hours: daily(['07:00-12:00', '17:00-21:30']),
    deliveryFeeCents: pesos(18),
    minOrderCents: pesos(40),
    acceptsCard: true,
    wallColor: '#7B4A12',
    coverPictures: ['croissant', 'baguette-bread', 'doughnut'],
    menu: {
      'Pan dulce': [
        item('Cuernito', 13, 'croissant', 'De mantequilla'),
        item('Dona de chocolate', 15, 'doughnut', 'Esponjosa'),
        item('Mantecada', 12, 'cupcake', 'De vainilla'),
        item('Polvorón', 10, 'cookie', 'De naranja'),
      ],
      'Pan de sal': [
        item('Bolillos', 20, 'baguette-bread', 'Bolsa con 5'),
        soldOut(item('Pan de yema', 34, 'bread', 'Con ajonjolí')),
      ],
      Pasteles: [
        item('Pastel de cumpleaños', 340, 'birthday-cake', 'Para 12 personas'),
        item('Pay de queso', 165, 'pie', 'Entero'),
      ],
    },
  },
  {
    name: 'Florería Las Dalias',
    category: 'other',
    owner: { name: 'Silvia Montes', phone: '+529515550122' },
    near: [420, 960],
    hours: daily(['09:00-20:00']),
    deliveryFeeCents: pesos(35),
    minOrderCents: pesos(100),
    acceptsCard: true,
    wallColor: '#6B2456',
    coverPictures: ['bouquet', 'sunflower', 'potted-plant'],
    menu: {
      Ramos: [
        item('Ramo de temporada', 220, 'bouquet', 'Lo más fresco del día', wrapping),
        item('Docena de rosas', 280, 'rose', 'Rojas, de tallo largo', wrapping),
        item('Girasoles', 190, 'sunflower', 'Media docena', wrapping),
        soldOut(item('Tulipanes', 320, 'tulip', 'Diez tallos')),
      ],
      Regalos: [
        item('Planta en maceta', 135, 'potted-plant', 'De sombra, en barro'),
        item('Oso de peluche', 180, 'teddy-bear', '30 cm'),
        item('Globo con helio', 55, 'balloon', 'Con listón'),
        item('Veladora', 32, 'candle', 'De vaso'),
      ],
    },
  },
];
