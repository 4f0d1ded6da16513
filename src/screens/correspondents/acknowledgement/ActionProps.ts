import type { Language } from '../../../../domain/common/Preferences';
import type { Acknowledgement } from '../../../../domain/correspondents/Acknowledgement';

export interface ActionProps {
  mailId: string;
  acknowledgement: Acknowledgement;
  language: Language;
  onRecorded?(): void;
}
