// Hermes has no Intl.PluralRules, which i18next needs, and no crypto.getRandomValues, which uuid needs.
import 'intl-pluralrules';
import 'react-native-get-random-values';
