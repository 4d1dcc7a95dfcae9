export type PhotoSource = 'camera' | 'gallery';

/** A JPEG on this device, already within the upload limits. */
export interface LocalPhoto {
  uri: string;
}

export type PhotoResult =
  | { status: 'picked'; photo: LocalPhoto }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The device has no camera. */
  | { status: 'unavailable' }
  | { status: 'failed' };

export interface Photos {
  /** Asks for permission if needed, opens the camera or the gallery, and resizes the picture. */
  pick: (source: PhotoSource) => Promise<PhotoResult>;
  /** The photo that was being taken when Android closed the app. It is handed out once. */
  takePending: () => Promise<LocalPhoto | null>;
  /** The photo as a multipart field: `form.append('file', part)`. */
  toFormPart: (photo: LocalPhoto) => Promise<Blob>;
  /** Deletes the local copy, once the photo is sent or removed. */
  discard: (photo: LocalPhoto) => void;
}
