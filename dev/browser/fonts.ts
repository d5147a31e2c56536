const files = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file's name, as Android and iOS do. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(files).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
