import { demoPeople, demoStoreName } from '../people';
import { ALWAYS, choose, daily, item, pesos, soldOut, type DemoStore } from './shorthand';

const extras = choose('Extras', 0, 3, { Queso: 10, Aguacate: 12, 'Cebollitas asadas': 8 });
const meats = choose('Tres carnes', 3, 3, { Pastor: 0, Bistec: 0, Chorizo: 0, Arrachera: 25 });
const flavor = choose('Sabor', 1, 1, { Jamaica: 0, Horchata: 0, Tamarindo: 0 });
const jug = choose('Tamaño', 1, 1, { 'Medio litro': 0, Litro: 15 });
const salsa = choose('Salsa', 1, 1, { Verde: 0, Roja: 0 });
const pizzaSize = choose('Tamaño', 1, 1, { Mediana: 0, Grande: 45, Familiar: 85 });
const toppings = choose('Extras', 0, 2, { 'Orilla de queso': 35, Champiñones: 18, Tocino: 22 });
const milk = choose('Leche', 1, 1, { Entera: 0, Deslactosada: 0, 'De avena': 10 });

export const restaurants: DemoStore[] = [
  {
    name: demoStoreName,
    category: 'restaurant',
    owner: demoPeople.owner,
    // Nearest to the demo customer, so that the first store on Home is the one that answers.
    near: [-230, 240],
    hours: ALWAYS,
    deliveryFeeCents: pesos(25),
    minOrderCents: pesos(80),
    acceptsCard: true,
    wallColor: '#0F4C45',
    coverPictures: ['taco', 'pot-of-food', 'cup-with-straw'],
    menu: {
      'De la casa': [
        item('Tacos al pastor', 68, 'taco', 'Orden de 4, con piña'),
        item('Tamal de rajas', 32, 'tamale', 'Con queso fresco'),
        item('Burrito norteño', 75, 'burrito', 'Bistec y frijoles', extras),
        soldOut(item('Pozole rojo', 95, 'pot-of-food', 'Con tostadas')),
      ],
      Tacos: [
        item('Tacos de bistec', 76, 'taco', 'Orden de 4, al carbón', salsa, extras),
        item('Tacos de suadero', 72, 'taco', 'Orden de 4, con todo', salsa, extras),
        item('Gringa', 58, 'stuffed-flatbread', 'Pastor y queso en harina'),
        item('Parrillada para dos', 245, 'shallow-pan-of-food', 'Con nopales y tortillas', meats),
      ],
      Tortas: [
        item('Torta de milanesa', 70, 'sandwich', 'Con quesillo y aguacate'),
        item('Torta cubana', 92, 'sandwich', 'Lleva de todo', extras),
      ],
      Bebidas: [
        item('Agua fresca', 28, 'cup-with-straw', 'Hecha hoy', flavor, jug),
        item('Café de olla', 26, 'hot-beverage', 'Con canela y piloncillo'),
      ],
      Postres: [
        item('Flan napolitano', 38, 'custard', 'Receta de la abuela'),
        item('Arroz con leche', 32, 'cooked-rice', 'Con pasas y canela'),
      ],
    },
  },
  {
    name: 'Fonda Las Cazuelas',
    category: 'restaurant',
    owner: { name: 'Carmen Ortiz', phone: '+529515550112' },
    near: [-420, -330],
    hours: daily(['08:00-18:00'], 'sun'),
    deliveryFeeCents: pesos(20),
    minOrderCents: pesos(60),
    acceptsCard: false,
    wallColor: '#8C2F1B',
    coverPictures: ['shallow-pan-of-food', 'cooking', 'hot-beverage'],
    menu: {
      Desayunos: [
        item('Chilaquiles', 72, 'shallow-pan-of-food', 'Con crema, queso y frijoles', salsa),
        item('Huevos rancheros', 65, 'cooking', 'Sobre tortilla frita', salsa),
        item('Hot cakes', 55, 'pancakes', 'Tres, con cajeta'),
        item('Molletes', 52, 'baguette-bread', 'Con pico de gallo'),
      ],
      'Comida corrida': [
        item('Mole con pollo', 98, 'curry-rice', 'Con arroz y tortillas'),
        item('Caldo de res', 92, 'pot-of-food', 'Con elote y chayote'),
        item('Sopa de fideo', 35, 'steaming-bowl', 'Como en casa'),
        soldOut(item('Chile relleno', 85, 'hot-pepper', 'De queso, en caldillo')),
      ],
      'Para tomar': [
        item('Agua del día', 22, 'cup-with-straw', 'De fruta natural', flavor, jug),
        item('Atole de guayaba', 24, 'hot-beverage', 'Bien caliente'),
      ],
    },
  },
  {
    name: 'Pizzería El Horno',
    category: 'restaurant',
    owner: { name: 'Marco Salinas', phone: '+529515550113' },
    near: [-880, -140],
    hours: daily(['13:00-23:30']),
    deliveryFeeCents: pesos(30),
    minOrderCents: pesos(120),
    acceptsCard: true,
    wallColor: '#7A1F2B',
    coverPictures: ['pizza', 'spaghetti', 'cup-with-straw'],
    menu: {
      Pizzas: [
        item('Pepperoni', 135, 'pizza', 'Al horno de leña', pizzaSize, toppings),
        item('Hawaiana', 135, 'pizza', 'Jamón y piña', pizzaSize, toppings),
        item('Mexicana', 155, 'pizza', 'Chorizo, jalapeño y frijol', pizzaSize, toppings),
        item('Cuatro quesos', 165, 'pizza', 'Con quesillo de la región', pizzaSize, toppings),
      ],
      'Para acompañar': [
        item('Espagueti rojo', 85, 'spaghetti', 'Con crema y queso'),
        item('Ensalada de la casa', 68, 'green-salad', 'Con aderezo de cilantro'),
        item('Pan de ajo', 42, 'baguette-bread', 'Seis rebanadas'),
        item('Limonada mineral', 32, 'tropical-drink', 'Con hierbabuena', jug),
      ],
    },
  },
  {
    name: 'Hamburguesas El Tecolote',
    category: 'restaurant',
    owner: { name: 'Iván Robles', phone: '+529515550114' },
    near: [380, -620],
    hours: daily(['19:00-02:00'], 'mon'),
    deliveryFeeCents: pesos(28),
    minOrderCents: pesos(90),
    acceptsCard: true,
    wallColor: '#232B4A',
    coverPictures: ['hamburger', 'french-fries', 'hot-dog'],
    menu: {
      'Al carbón': [
        item('Hamburguesa sencilla', 69, 'hamburger', 'Res, queso y verdura', extras),
        item('La Tecolota', 115, 'hamburger', 'Doble carne, tocino y piña', extras),
        item('Jocho con tocino', 42, 'hot-dog', 'Con cebolla asada'),
        item('Alitas al chipotle', 105, 'poultry-leg', 'Ocho piezas'),
      ],
      Antojos: [
        item('Papas a la francesa', 45, 'french-fries', 'Con sal de ajo'),
        item('Elote asado', 35, 'ear-of-corn', 'Con mayonesa, queso y chile'),
        soldOut(item('Malteada de fresa', 52, 'cup-with-straw', 'Con helado de la casa')),
        item('Pay de limón', 40, 'pie', 'Una rebanada'),
      ],
    },
  },
  {
    name: 'Mariscos La Sirena',
    category: 'restaurant',
    owner: { name: 'Rosa Aguilar', phone: '+529515550115' },
    near: [1750, -120],
    hours: daily(['11:00-19:00'], 'tue'),
    deliveryFeeCents: pesos(40),
    minOrderCents: pesos(150),
    acceptsCard: true,
    wallColor: '#0B5C7A',
    coverPictures: ['shrimp', 'oyster', 'tropical-drink'],
    menu: {
      'Del mar': [
        item('Coctel de camarón', 125, 'shrimp', 'Con aguacate y galletas'),
        item('Camarones empanizados', 175, 'fried-shrimp', 'Con arroz y ensalada'),
        item('Mojarra frita', 160, 'fish', 'Entera, al mojo de ajo'),
        item('Tacos de pescado', 95, 'taco', 'Orden de 3, capeados', salsa),
        item('Caldo de mariscos', 165, 'pot-of-food', 'Picosito'),
        soldOut(item('Ostiones', 140, 'oyster', 'Una docena, en su concha')),
      ],
      Bebidas: [
        item('Coco frío', 45, 'coconut', 'Con su pulpa aparte'),
        item('Naranjada', 34, 'tropical-drink', 'Natural o mineral', jug),
      ],
    },
  },
  {
    name: 'Café Los Portales',
    category: 'restaurant',
    owner: { name: 'Andrea Luna', phone: '+529515550116' },
    near: [140, 60],
    hours: daily(['07:30-13:00', '17:00-22:00']),
    deliveryFeeCents: pesos(22),
    minOrderCents: pesos(50),
    acceptsCard: true,
    wallColor: '#4A2C20',
    coverPictures: ['hot-beverage', 'shortcake', 'croissant'],
    menu: {
      Café: [
        item('Americano', 36, 'hot-beverage', 'De altura, recién molido'),
        item('Capuchino', 52, 'hot-beverage', 'Con canela', milk),
        item('Frappé de cajeta', 66, 'bubble-tea', 'Con crema batida', milk),
        item('Té de limón', 32, 'teapot', 'De hoja fresca'),
      ],
      'Para el antojo': [
        item('Pastel de tres leches', 55, 'shortcake', 'Una rebanada'),
        item('Waffle con fruta', 72, 'waffle', 'Con miel de la región'),
        item('Cuernito de jamón', 62, 'croissant', 'Con queso gratinado'),
        item('Galleta de avena', 22, 'cookie', 'Con chispas de chocolate'),
      ],
    },
  },
];
