import {useTranslation} from 'react-i18next';

import {AppText} from '../../components/AppText';
import {Loaded} from '../../components/feedback/Loaded';
import {Outcome} from '../../components/feedback/Outcome';
import {ShareLogButton} from '../../components/feedback/ShareLogButton';
import {Footer, Page, ScreenFrame} from '../../components/layout/ScreenFrame';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useLoggedFailures} from '../../src/hooks/failureLog';
import {capitalise, joinDetails, showTime} from '../../src/locales/format';

const Entries = ({entries}) => {
  const {t} = useTranslation();
  return (
    <>
      <Page>
        <AppText variant="detail" color="secondary">
          {t('log.intro')}
        </AppText>
        <Section>
          {entries.map(({time, stage, count, causes}, index) => (
            <Row
              key={index}
              title={t(`stage.${stage}`, {defaultValue: stage})}
              details={[
                joinDetails(
                  capitalise(showTime(time)),
                  count > 1 && t('log.times', {count}),
                ),
                ...causes,
              ]}
            />
          ))}
        </Section>
      </Page>
      <Footer>
        <ShareLogButton />
      </Footer>
    </>
  );
};

export const FailureLog = () => {
  const {t} = useTranslation();
  return (
    <ScreenFrame title={t('log.title')}>
      <Loaded query={{data: useLoggedFailures()}}>
        {entries =>
          entries.length > 0 ? (
            <Entries entries={entries} />
          ) : (
            <Page>
              <Outcome
                icon="check"
                tone="success"
                title={t('log.empty')}
                hint={t('log.emptyHint')}
              />
            </Page>
          )
        }
      </Loaded>
    </ScreenFrame>
  );
};
