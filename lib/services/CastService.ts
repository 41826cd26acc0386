export interface CastService {
  isAvailable(): boolean;
  /** Opens the system's list of receivers. Rejects when the device has no such list. */
  showRoutePicker(): Promise<void>;
}
