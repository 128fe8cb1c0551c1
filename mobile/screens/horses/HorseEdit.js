import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SaleDialog} from './SaleDialog';
import {SharesEditor} from './SharesEditor';
import {TEXT_LIMITS} from '../../../contract/limits.js';
import {SEXES, STATUSES} from '../../../contract/records.js';
import {Loaded} from '../../components/feedback/Loaded';
import {ChoiceField} from '../../components/fields/ChoiceField';
import {DateField} from '../../components/fields/DateField';
import {FieldPair} from '../../components/fields/FieldPair';
import {NumberField} from '../../components/fields/NumberField';
import {Suggestions} from '../../components/fields/Suggestions';
import {TextField} from '../../components/fields/TextField';
import {FormPage} from '../../components/layout/FormPage';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useHorseEntry, useHorseSeed} from '../../src/hooks/horseEntry';
import {useSuggestions} from '../../src/hooks/suggestions';
import {showAge, showWord} from '../../src/locales/phrases';

const UsedValues = ({field, typed, onPick}) => (
  <Suggestions
    options={useSuggestions(field, typed).map(({name}) => ({
      value: name,
      label: name,
    }))}
    onPick={onPick}
  />
);

const HorseForm = ({seed, onSaved}) => {
  const {t} = useTranslation();
  const entry = useHorseEntry(seed, onSaved);
  // Suggestions outlast the focus, or a tap on one would find it gone.
  const [lastFocused, setLastFocused] = useState(null);

  const suggestFor = field => {
    setLastFocused(field);
    // They would otherwise open out of sight, under the keyboard.
    entry.reveal(field);
  };

  const text = field => (
    <TextField
      label={t(`field.${field}`)}
      limit={TEXT_LIMITS.horse[field]}
      autoCapitalize="words"
      autoCorrect={false}
      onFocusChange={hasFocus => hasFocus && suggestFor(field)}
      {...entry.bind(field)}
    />
  );
  const suggestionsFor = field =>
    field === lastFocused && (
      <UsedValues
        field={field}
        typed={entry.values[field]}
        onPick={value => {
          entry.set({[field]: value});
          setLastFocused(null);
        }}
      />
    );
  // The office's own word, such as "Rig", stays on offer.
  const choice = (field, words, props) => (
    <ChoiceField
      label={t(`field.${field}`)}
      options={[...new Set([...words, seed.horse[field]])].map(word => ({
        value: word,
        label: showWord(word) || t('entry.notSet'),
      }))}
      {...entry.bind(field)}
      {...props}
    />
  );
  const date = field => (
    <DateField isOptional label={t(`field.${field}`)} {...entry.bind(field)} />
  );

  return (
    <FormPage entry={entry}>
      {text('name')}
      <FieldPair>
        <NumberField
          name="foalYear"
          label={t('field.foalYear')}
          aside={showAge(entry.age)}
          {...entry.bind('foalYear')}
        />
        {choice('sex', ['', ...SEXES])}
      </FieldPair>
      <FieldPair below={[suggestionsFor('colour')]}>
        {text('colour')}
        {choice('status', STATUSES, {onChange: entry.setStatus})}
      </FieldPair>
      {date('arrivedOn')}
      {(entry.values.status !== 'active' || entry.values.leftOn) &&
        date('leftOn')}
      <FieldPair below={['sire', 'dam'].map(suggestionsFor)}>
        {text('sire')}
        {text('dam')}
      </FieldPair>

      {text('location')}
      {suggestionsFor('location')}
      <SharesEditor entry={entry} />
      {entry.saleQuestion && (
        <SaleDialog title={t('sale.askTitle')} {...entry.saleQuestion} />
      )}
    </FormPage>
  );
};

export const HorseEdit = ({route: {params}, navigation}) => {
  const {t} = useTranslation();
  const showDetail = id =>
    params.id ? navigation.goBack() : navigation.replace('HorseDetail', {id});
  return (
    <ScreenFrame title={t(params.id ? 'horse.editTitle' : 'horse.add')}>
      <Loaded query={useHorseSeed(params)}>
        {seed => <HorseForm seed={seed} onSaved={showDetail} />}
      </Loaded>
    </ScreenFrame>
  );
};
