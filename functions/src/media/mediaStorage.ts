interface UploadConstraints {
  contentType: string;
  byteCount: number;
}

/** A private bucket, which clients reach only through signed URLs. */
export interface MediaStorage {
  /** The URL takes a PUT with exactly this type and size. */
  signUploadUrl(key: string, constraints: UploadConstraints, lifetimeSec: number): Promise<string>;
  signDownloadUrl(key: string, lifetimeSec: number): Promise<string>;
  /** Resolves to `undefined` when there is no such object. */
  getObjectSize(key: string): Promise<number | undefined>;
  /** The copy has a new modification time and none of the source's metadata. */
  copyObject(sourceKey: string, destinationKey: string, contentType: string): Promise<void>;
  /** Succeeds when there is no such object. */
  deleteObject(key: string): Promise<void>;
}
