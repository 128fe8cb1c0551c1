import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {RECORD_ROUTES} from './recordRoutes';
import {PROBLEM_MESSAGES} from '../../../contract/problems.js';
import {Notice} from '../../components/feedback/Notice';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {showFailure, showProblem} from '../../src/locales/phrases';

const RefusedRecord = ({problem}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, id, name, field, code, message} = problem;
  return (
    <Row
      title={name ?? t('export.title')}
      details={[
        code in PROBLEM_MESSAGES
          ? `${t(`field.${field}`)}: ${showProblem(problem)}`
          : message,
      ]}
      onPress={
        RECORD_ROUTES[kind] &&
        (() => navigation.navigate(RECORD_ROUTES[kind], {id}))
      }
    />
  );
};

/** What went wrong with an import or export (`kind`), that nothing is lost, and what to do. */
export const TransferFailure = ({kind, failure}) => {
  const {t} = useTranslation();
  return (
    <>
      <Notice
        tone="error"
        title={t(`${kind}.failed`)}
        text={`${showFailure(failure)} ${t(`${kind}.safe`)}`}
      />
      <Section>
        {failure.problems?.map((problem, index) => (
          <RefusedRecord key={index} problem={problem} />
        ))}
      </Section>
    </>
  );
};
