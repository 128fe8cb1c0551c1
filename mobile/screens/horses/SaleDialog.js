import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionButton} from '../../components/ActionButton';
import {AppText} from '../../components/AppText';
import {DateField} from '../../components/fields/DateField';
import {Dialog} from '../../components/layout/Dialog';
import {useOffice} from '../../src/hooks/office';
import {today} from '../../src/rules/dates';
import {space} from '../../src/theme';

/** Asks from which day new shares hold. With `onCorrection` they may also have no day. */
export const SaleDialog = ({
  title,
  day = today(),
  findProblems,
  onDay,
  onCorrection,
  onClose,
}) => {
  const {t} = useTranslation();
  const office = useOffice();
  const [value, setValue] = useState(day);
  const [problem, setProblem] = useState();
  const save = () => {
    const [found] = findProblems(value);
    return found ? setProblem(found) : onDay(value);
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      closeLabel={t('common.cancel')}
      buttons={
        <>
          <ActionButton label={t('sale.save')} onPress={save} />
          {onCorrection && (
            <ActionButton
              look="outline"
              label={t('sale.correction')}
              onPress={onCorrection}
            />
          )}
        </>
      }>
      {onCorrection && (
        <AppText color="secondary" style={styles.explanation}>
          {t('sale.explain')}
        </AppText>
      )}
      <DateField
        label={t('sale.day')}
        value={value}
        latest={today()}
        problem={problem}
        hint={office === 'program' ? t('sale.programHint') : undefined}
        onChange={chosen => {
          setValue(chosen);
          setProblem(undefined);
        }}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({explanation: {paddingBottom: space.sm}});
