import { useLocale, useServices } from '../hooks/appContext';
import Banner from './Banner';

export default function CalendarProblemBanner({ problem, onRetry }) {
    const { t } = useLocale();
    const { permissions } = useServices();
    const actionsByProblem = {
        denied: { actionLabel: t('common.settings'), onAction: () => permissions.openSettings('calendar') },
        failed: { actionLabel: t('common.retry'), onAction: onRetry },
    };
    return <Banner message={t(`calendar.${problem}`)} {...actionsByProblem[problem]} />;
}
