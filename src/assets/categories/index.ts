import bags from './bags.png';
import basket from './basket.png';
import grocery from './grocery.png';
import other from './other.png';
import pharmacy from './pharmacy.png';
import plate from './plate.png';
import restaurant from './restaurant.png';

export const categoryPictures = { restaurant, grocery, pharmacy, other };

/** For a missing photo. A category's own picture would show a steak as an avocado. */
export const placeholderPictures = { restaurant: plate, grocery: basket, pharmacy, other: bags };
