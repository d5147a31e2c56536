import grocery from './grocery.png';
import other from './other.png';
import pharmacy from './pharmacy.png';
import restaurant from './restaurant.png';

export const categoryPictures = { restaurant, grocery, pharmacy, other };
