import type { Language } from '@hanin/contract/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { deviceLanguage } from './device';

const STORAGE_KEY = 'language';

type LanguageChoice = Language | 'device';

function resolve(choice: LanguageChoice): { choice: LanguageChoice; language: Language } {
  const device = deviceLanguage() === 'ko' ? 'ko' : 'en';
  return { choice, language: choice === 'device' ? device : choice };
}

export const useLanguageState = create(() => resolve('device'));

export function useLanguage(): Language {
  return useLanguageState((state) => state.language);
}

export function currentLanguage(): Language {
  return useLanguageState.getState().language;
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  useLanguageState.setState(resolve(choice));
  await AsyncStorage.setItem(STORAGE_KEY, choice);
}

export async function restoreLanguage(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  if (saved === 'ko' || saved === 'en') useLanguageState.setState(resolve(saved));
}
