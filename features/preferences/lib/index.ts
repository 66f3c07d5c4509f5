export {
  MAX_NEW_PER_DAY,
  REVIEW_FRONTS,
  studySettingsSchema,
  type Preferences,
  type StudySettings,
} from './preferences';
export { loadPreferences, type PreferencesStore } from './store';
