import { AppText } from '../shared';

// The data's licence asks for these words on every map.
const CREDIT = '© OpenStreetMap contributors';

export function MapCredit() {
  return (
    <AppText variant="tag" weight="regular" color="muted" maxFontSizeMultiplier={1}>
      {CREDIT}
    </AppText>
  );
}
