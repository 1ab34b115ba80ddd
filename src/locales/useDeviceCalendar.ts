import { type Calendar, getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

/** Read on each return to the app: Android sends `useCalendars` no event for a new zone or clock. */
export function useDeviceCalendar(): Calendar {
  const [calendar, setCalendar] = useState(() => getCalendars()[0]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      const [latest] = getCalendars();
      setCalendar((current) => (shallowEqual(current, latest) ? current : latest));
    });
    return () => subscription.remove();
  }, []);

  return calendar;
}
