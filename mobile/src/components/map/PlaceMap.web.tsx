import type { ReactElement } from 'react';
import { OutlineMap } from './OutlineMap';
import type { PlaceMapProps } from './types';

export function PlaceMap(props: PlaceMapProps): ReactElement {
  return <OutlineMap key={props.city.id} {...props} />;
}
