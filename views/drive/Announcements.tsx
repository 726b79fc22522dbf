import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo} from 'react-native';
import {createAnnouncer} from './announcer';
import {messages} from './messages';
import {selectBannerState, selectChips} from './session/selectors';
import {useDriveSelector} from './sessionContext';
import {useChipText} from './useChipText';

/** Tells screen readers about the banner, the gap's word and the chips; never a number. */
export function Announcements(): null {
  const intl = useIntl();
  const getChipText = useChipText();
  const state = useDriveSelector(selectBannerState);
  const coarseGap = useDriveSelector(({output}) => output?.sample.coarseGap);
  const chips = useDriveSelector(selectChips);
  const [announcer] = useState(() =>
    createAnnouncer(text => AccessibilityInfo.announceForAccessibility(text)),
  );

  useEffect(() => {
    if (state === 'starting') {
      return;
    }
    const phrases = [intl.formatMessage(messages[state])];
    if (coarseGap) {
      const value = intl.formatMessage(messages[coarseGap]);
      phrases.push(intl.formatMessage(messages.gapLabel, {value}));
    }
    phrases.push(...chips.map(getChipText));
    announcer.setPhrases(phrases, {isUrgent: state === 'closingFast'});
  }, [announcer, chips, coarseGap, getChipText, intl, state]);

  useEffect(() => announcer.dispose, [announcer]);
  return null;
}
