export interface PickedImage {
  content: Blob;
  /** An `image/*` media type. The server detects the real format. */
  mediaType: string;
}

export interface ImagePicker {
  /** Resolves null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

/** A modal date or time picker, visible while it is mounted. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
