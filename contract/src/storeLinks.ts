const STORE_LINK = /^(?:huacal:\/|https?:\/\/[^/]+)\/tienda\/([a-z0-9-]+)\/?(?:[?#]|$)/i;

/** The path of a store's public page. */
export const getStorePath = (slug: string): string => `/tienda/${slug}`;

/** Outside `/tienda/`, whose links a phone opens in the app instead of the browser. */
export const getPosterPath = (slug: string): string => `/cartel/${slug}`;

/** Opens the app from a browser, which does not hand over a link to the site that it is showing. */
export const getStoreAppUrl = (slug: string): string => `huacal:/${getStorePath(slug)}`;

/** The slug in either form of a store's link. Undefined for any other URL. */
export const parseStoreLink = (url: string): string | undefined =>
  STORE_LINK.exec(url)?.[1]?.toLowerCase();
