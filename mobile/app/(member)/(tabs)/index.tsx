import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function FirstTab(): ReactElement {
  return <Redirect href="/meetups" />;
}
