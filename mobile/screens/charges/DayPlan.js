import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ActionButton, IconOnlyButton} from '../../components/ActionButton';
import {Notice} from '../../components/feedback/Notice';
import {DateField} from '../../components/fields/DateField';
import {FieldMessage} from '../../components/fields/FieldFrame';
import {Dialog} from '../../components/layout/Dialog';
import {PagedSection} from '../../components/PagedSection';
import {TickRow} from '../../components/TickRow';
import {findPeriodFaults} from '../../src/hooks/dayPlan';
import {showCalendarDate, showDays} from '../../src/locales/format';
import {showItemOf, showName} from '../../src/locales/phrases';
import {space} from '../../src/theme';

const DatesDialog = ({plan, onChoose, onClose}) => {
  const {t} = useTranslation();
  const [span, setSpan] = useState(plan.span);
  const faults = findPeriodFaults(span);
  const field = (name, label, place) => (
    <DateField
      label={t(label)}
      value={span[name]}
      problem={faults.find(fault => fault.field === place)}
      onChange={day => setSpan({...span, [name]: day})}
    />
  );
  return (
    <Dialog
      title={showName(plan.horse.name)}
      onClose={onClose}
      closeLabel={t('common.cancel')}
      buttons={
        <ActionButton
          label={t('days.useDates')}
          disabled={faults.length > 0}
          onPress={() => onChoose(span)}
        />
      }>
      {field('fromDate', 'field.fromDate', 'firstDay')}
      {field('date', 'chargeForm.to', 'lastDay')}
    </Dialog>
  );
};

const showReason = (t, {code, date, charge}) =>
  t(`days.${code}`, {
    date: showCalendarDate(date),
    days: charge && showDays(charge),
    item: charge && showItemOf(charge),
  });

/** The days that each horse will be charged, exceptions first. */
export const DayPlan = ({entry}) => {
  const {t} = useTranslation();
  const [dating, setDating] = useState(null);
  const {plans, values} = entry;
  const {problem, anchorRef} = entry.place('dayChoices');
  const exceptions = plans.filter(({reasons}) => reasons.length > 0).length;
  const others = plans.filter(({hasOthers}) => hasOthers).length;

  const renderRow = plan => {
    const {horse, stretches, reasons, days, isTicked} = plan;
    const name = showName(horse.name);
    return (
      <View key={horse.id} style={styles.row}>
        <TickRow
          title={name}
          detail={stretches.map(showDays).join(', ')}
          warning={[
            ...new Set(reasons.map(reason => showReason(t, reason))),
          ].join('\n')}
          value={t('days.count', {count: days})}
          isTicked={isTicked}
          onToggle={() => entry.chooseDays(horse.id, {isTicked: !isTicked})}
          style={styles.tick}
        />
        <IconOnlyButton
          icon="calendar-edit"
          label={t('days.changeDates', {name})}
          onPress={() => setDating(plan)}
        />
      </View>
    );
  };

  return (
    <View ref={anchorRef} collapsable={false} style={styles.plan}>
      {problem && <FieldMessage problem={problem} />}
      {others > 0 && (
        <Notice text={t('days.others', {count: others})}>
          <ActionButton
            look="compact"
            label={t(values.leavesOutOthers ? 'days.putBack' : 'days.leaveOut')}
            onPress={() =>
              entry.set({leavesOutOthers: !values.leavesOutOthers})
            }
          />
        </Notice>
      )}
      {exceptions > 0 && plans.length > 1 && (
        <Notice text={t('days.exceptions', {count: exceptions})} />
      )}
      <PagedSection records={plans} renderRow={renderRow} />
      {dating && (
        <DatesDialog
          plan={dating}
          onClose={() => setDating(null)}
          onChoose={span => {
            entry.chooseDays(dating.horse.id, {span, isTicked: true});
            setDating(null);
          }}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  plan: {gap: space.sm},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.xxs},
  tick: {flex: 1},
});
