import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { textParams } from './addresses';
import type { ParamsOf, ScreenName } from './types';

const NONE = {};

/** The parameters of the screen that this component is in: `const { id } = useParams<'MeetupPage'>()`. */
export function useParams<Name extends ScreenName>(): ParamsOf<Name> {
  return (useRoute().params ?? NONE) as ParamsOf<Name>;
}

/** Changes some of this screen's parameters, and with them its address. `undefined` removes one. */
export function useSetParams<Name extends ScreenName>(): (changes: Partial<ParamsOf<Name>>) => void {
  const navigation = useNavigation();
  const { params } = useRoute();
  return (changes) => navigation.dispatch(CommonActions.replaceParams(textParams({ ...params, ...changes })));
}
