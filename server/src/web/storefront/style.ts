export const STOREFRONT_STYLE = `
  * { box-sizing: border-box }
  body { max-width: 640px; margin: 0 auto; color: #1a1a1a; background: #fafafa;
    font: 14px/20px 'Noto Sans Mono', ui-monospace, monospace; overflow-wrap: anywhere }
  h1, h2, h3, p, ul { margin: 0; padding: 0 }
  h1 { font-size: 20px; line-height: 26px; letter-spacing: -.5px }
  h2 { font-size: 16px }
  h3, li h2 { font-size: 14px }
  p, s { color: #6b6b6b; font-size: 12px; line-height: 18px }
  a { color: #cc3900 }
  header { padding: 6px 16px; border-radius: 0 0 24px 24px; background: #ff4700 }
  header a { display: inline-block; padding: 12px 0; color: #fff; font-size: 20px; font-weight: 700;
    text-decoration: none }
  main, section, ul { display: grid; gap: 12px }
  main { padding: 16px }
  section { margin-top: 12px }
  section > h2 { display: flex; align-items: center; gap: 12px }
  section > h2::after { content: ''; flex: 1; border-top: 1px solid #e5e7eb }
  li, details { padding: 12px; border-radius: 16px; background: #fff; list-style: none;
    box-shadow: 0 2px 8px rgba(0, 0, 0, .06) }
  .row { display: flex; align-items: center; gap: 12px; color: inherit; text-decoration: none }
  .row > div { flex: 1; display: grid; gap: 4px }
  .row > img, .initials { flex: none; width: 64px; height: 64px; border-radius: 12px; object-fit: cover }
  .initials { display: grid; place-items: center; font-size: 20px; font-weight: 700 }
  .restaurant { background: #fff3e0 } .grocery { background: #e8f5e9 }
  .pharmacy { background: #e3f2fd } .other { background: #f3e5f5 }
  .cover { width: 100%; aspect-ratio: 5 / 2; border-radius: 16px; object-fit: cover }
  .tag { padding: 2px 8px; border-radius: 8px; background: #f3f4f6; color: #6b6b6b; font-size: 12px;
    font-weight: 700; white-space: nowrap }
  .open { background: #dcfce7; color: #2e7d32 }
  .sold-out { color: #6b6b6b; box-shadow: none }
  .sold-out img { filter: grayscale(1); opacity: .7 }
  .button { display: block; padding: 16px; border-radius: 16px; background: #da3d00; color: #fff;
    font-weight: 700; text-align: center; text-decoration: none }
  nav { display: flex; flex-wrap: wrap; align-items: center; justify-content: center; gap: 0 16px;
    color: #6b6b6b; font-size: 12px; text-align: center }
  nav a { padding: 12px 0; font-weight: 700 }
  summary { margin: -12px; padding: 12px; font-weight: 700; cursor: pointer }
  table { width: 100%; margin-top: 12px; border-spacing: 0 4px }
  th { font-weight: inherit; text-align: left; vertical-align: top }
  td { text-align: right; white-space: pre-line }
  .today { color: #cc3900; font-weight: 700 }
  footer { padding: 8px 16px 32px; text-align: center }`;

/** Sized by the sheet's width, so that a phone's screen and a letter page show the same poster. */
export const POSTER_STYLE = `
  @page { margin: 15mm }
  body { max-width: 170mm; margin: 0 auto; color: #1a1a1a; text-align: center;
    font: 14px/1.3 'Noto Sans Mono', ui-monospace, monospace; overflow-wrap: anywhere;
    container-type: inline-size }
  aside { margin: 16px; padding: 12px; border-radius: 12px; background: #fff0eb; color: #cc3900 }
  main { margin: 4cqw; padding: 6cqw; border: 1.5cqw solid #ff4700; border-radius: 6cqw;
    break-inside: avoid }
  h1 { margin: 0; font-size: 6.5cqw; line-height: 1.15 }
  p { margin: 2cqw 0; font-size: 4cqw }
  svg { display: block; width: 62cqw; margin: 0 auto }
  small { font-size: 2.8cqw }
  b { display: block; margin-top: 3cqw; color: #ff4700; font-size: 8cqw }
  @media print { aside { display: none } }`;
