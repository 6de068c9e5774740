import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import { isolate } from './isolate';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type MessageKey = ParseKeys;

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text, so there is no markup to escape: only a value's direction needs containing.
  interpolation: { escape: isolate },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18next;
