import * as v from 'valibot';

/** What a person added to their passport view. */
export interface PassportDetails {
  personId: string;
  name: string;
  /** The name of the encrypted file. */
  photoId: string | null;
  photoMimeType: string | null;
}

export const passportFormSchema = v.object({
  name: v.pipe(v.string(), v.trim()),
  isPhotoChanged: v.boolean(),
});
