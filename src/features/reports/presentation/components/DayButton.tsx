export {DayButton} from '@shared/periods/DayButton';
