import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {OwnerPicker} from './OwnerPicker';
import {WHOLE_HORSE, totalShares} from '../../../contract/shares.js';
import {ActionButton, IconOnlyButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Meter} from '../../components/feedback/Meter';
import {FieldMessage} from '../../components/fields/FieldFrame';
import {NumberField} from '../../components/fields/NumberField';
import {HeadingLine, Section} from '../../components/Section';
import {StatePill} from '../../components/StatePill';
import {showOwnerName} from '../../src/locales/phrases';
import {readNumber} from '../../src/rules/typedNumbers';
import {space} from '../../src/theme';

const ShareField = ({entry, share, index, problem}) => {
  const {t} = useTranslation();
  const name = showOwnerName(share.name);
  return (
    <NumberField
      name="sharePercent"
      label={t('shares.shareOf', {name})}
      value={share.typed}
      onChange={typed => entry.typeShare(index, typed)}
      boxStyle={styles.box}
      style={styles.digits}
      after={<AppText color="secondary">%</AppText>}
      {...entry.place(`ownerships.${index}`)}
      problem={problem}
      renderRow={(input, message) => (
        <View style={styles.share}>
          <View style={styles.line}>
            <View style={styles.owner}>
              <AppText style={styles.name}>{name}</AppText>
              {share.isNewOwner && <StatePill state="new" />}
            </View>
            {input}
            <IconOnlyButton
              icon="close"
              label={t('shares.remove', {name})}
              onPress={() => entry.removeShare(index)}
            />
          </View>
          {message}
        </View>
      )}
    />
  );
};

// A syndicate has hundreds, so a keystroke draws only its own. What they call
// on the entry works on its latest values.
const ShareRow = memo(ShareField, (before, after) =>
  ['share', 'index', 'problem'].every(name => before[name] === after[name]),
);

const RunningTotal = ({shares, anchorRef, problem}) => {
  const {t} = useTranslation();
  const total = useMemo(
    () =>
      totalShares(
        shares.map(({typed}) => readNumber('sharePercent', typed).number),
      ),
    [shares],
  );
  const unevenTone = problem ? 'error' : 'pending';
  const tone = total === WHOLE_HORSE ? 'success' : unevenTone;
  return (
    <View ref={anchorRef} collapsable={false} style={styles.total}>
      <Meter fraction={total / WHOLE_HORSE} tone={tone} />
      {problem ? (
        <FieldMessage problem={problem} />
      ) : (
        <AppText variant="action" color={tone} aria-live="polite">
          {t('shares.total', {total})}
        </AppText>
      )}
    </View>
  );
};

export const SharesEditor = ({entry}) => {
  const {t} = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const shares = entry.values.ownerships;

  return (
    <View>
      <HeadingLine label={t('field.ownerships')}>
        {shares.length > 0 && (
          <ActionButton
            look="link"
            label={t('shares.splitEvenly')}
            onPress={entry.splitShares}
          />
        )}
      </HeadingLine>
      <Section>
        {shares.map((share, index) => (
          <ShareRow
            key={`${share.ownerId} ${index}`}
            entry={entry}
            share={share}
            index={index}
            problem={entry.place(`ownerships.${index}`).problem}
          />
        ))}
        <ActionButton
          look="link"
          icon="plus"
          label={t('shares.addOwner')}
          onPress={() => setIsPicking(true)}
        />
      </Section>
      {shares.length > 0 && (
        <RunningTotal shares={shares} {...entry.place('ownerships')} />
      )}
      {isPicking && (
        <OwnerPicker
          shares={shares}
          onClose={() => setIsPicking(false)}
          onPick={owner => {
            setIsPicking(false);
            entry.addShare(owner);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  share: {paddingLeft: 14, paddingRight: space.xxs, paddingVertical: 6},
  line: {flexDirection: 'row', alignItems: 'center'},
  owner: {flex: 1, alignItems: 'flex-start', paddingRight: space.sm},
  name: {maxWidth: '100%'},
  box: {width: 98, paddingRight: space.sm},
  digits: {paddingLeft: space.xs, paddingRight: space.xxs, textAlign: 'right'},
  total: {gap: 6, paddingTop: space.md},
});
