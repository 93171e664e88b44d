import { REGIONS } from './catalogue';
import { placeKey } from './place-key';
import { COUNTRY_NICKNAMES, STATE_NAMES } from './area-names';

/** A country, or one of its states. */
export interface Area {
  country: string;
  state?: string;
  /** The `placeKey` of each of its names. */
  keys: string[];
}

const inKoreanOrEnglish = new Map(
  REGIONS.map((region) => [region.country, [region.countryNameKo, region.countryName]]),
);

/** A country's name in its own main language, such as Deutschland or 日本. */
function localName(country: string): string {
  const { language } = new Intl.Locale(`und-${country}`).maximize();
  return new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(country) ?? country;
}

const countries = [...inKoreanOrEnglish].map(([country, names]) => ({
  country,
  keys: [...names, localName(country), ...(COUNTRY_NICKNAMES[country]?.split('/') ?? [])].map(placeKey),
}));

const states = Object.entries(STATE_NAMES).flatMap(([country, list]) =>
  list.split(/,\s*/).map((entry) => {
    const [state = '', ...names] = entry.split('/');
    // People write the codes of the United States (Portland, OR), and tell 워싱턴주 or New York State from the city.
    const american = [state, ...names.map((name) => (/[가-힣]/.test(name) ? `${name}주` : `${name} State`))];
    return { country, state, keys: [...names, ...(country === 'US' ? american : [])].map(placeKey) };
  }),
);

export const AREAS: readonly Area[] = [...countries, ...states];

export function isIn(place: { country: string; state?: string }, area: Area | undefined): boolean {
  return !area || (place.country === area.country && (!area.state || place.state === area.state));
}
