import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {HorseFinder} from '../../components/HorseFinder';
import {ListPage} from '../../components/layout/ListPage';
import {ModalScreen} from '../../components/layout/ModalScreen';
import {Footer} from '../../components/layout/ScreenFrame';
import {TickRow} from '../../components/TickRow';
import {useHorseList} from '../../src/hooks/horses';
import {useHorseFinder} from '../../src/hooks/search';
import {joinDetails} from '../../src/locales/format';
import {showName, showWord} from '../../src/locales/phrases';

const TickList = ({index, ticked, setTicked}) => {
  const {t} = useTranslation();
  const finder = useHorseFinder(index);
  const {shown, typed} = finder;
  const hasAll = shown.every(({id}) => ticked.has(id));
  const tick = (horses, isTicked) =>
    setTicked(before => {
      const after = new Set(before);
      horses.forEach(({id}) => (isTicked ? after.add(id) : after.delete(id)));
      return after;
    });

  const renderRow = horse => {
    const reason = finder.reasonFor(horse);
    return (
      <Card style={styles.card}>
        <TickRow
          title={showName(horse.name)}
          detail={joinDetails(
            horse.status !== 'active' && showWord(horse.status),
            horse.location,
            horse.hasNamesake &&
              horse.dam &&
              t('horse.outOf', {dam: horse.dam}),
            reason &&
              reason.field !== 'location' &&
              t(`matched.${reason.field}`, {text: reason.text}),
          )}
          isTicked={ticked.has(horse.id)}
          onToggle={() => tick([horse], !ticked.has(horse.id))}
        />
      </Card>
    );
  };

  return (
    <ListPage
      controls={
        <>
          <HorseFinder finder={finder} />
          <View style={styles.line}>
            <AppText variant="caption" color="muted" aria-live="polite">
              {t('chargeForm.shown', {count: shown.length})}
            </AppText>
            {shown.length > 0 && (
              <ActionButton
                look="link"
                label={t(
                  hasAll ? 'chargeForm.selectNone' : 'chargeForm.selectAll',
                )}
                onPress={() => tick(shown, !hasAll)}
              />
            )}
          </View>
        </>
      }
      records={shown}
      extraData={ticked}
      filterKey={finder.filterKey}
      renderRow={renderRow}
      empty={
        <Outcome
          icon="magnify"
          title={
            typed.trim()
              ? t('common.noMatch', {typed: typed.trim()})
              : t('horse.noneActive')
          }
        />
      }
    />
  );
};

/** Ticks horses, over the charge form. Going back keeps the ticks too. */
export const ChooseHorses = ({horseIds, onDone}) => {
  const {t} = useTranslation();
  const query = useHorseList();
  const [ticked, setTicked] = useState(() => new Set(horseIds));
  const done = () =>
    onDone(
      query.data
        ? query.data.horses.map(({id}) => id).filter(id => ticked.has(id))
        : horseIds,
    );
  return (
    <ModalScreen title={t('chargeForm.chooseTitle')} onBack={done}>
      <Loaded query={query}>
        {index => (
          <TickList index={index} ticked={ticked} setTicked={setTicked} />
        )}
      </Loaded>
      <Footer>
        <AppText
          variant="action"
          color="secondary"
          aria-live="polite"
          style={styles.count}>
          {t('chargeForm.chosen', {
            horses: t('count.horses', {count: ticked.size}),
          })}
        </AppText>
        <ActionButton label={t('common.done')} onPress={done} />
      </Footer>
    </ModalScreen>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: 6},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
  count: {textAlign: 'center'},
});
