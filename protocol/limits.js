const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  nameLength: 100,
  noteLength: 4000,
  captionLength: 200,
  reasonLength: 500,
  emailLength: 254,
  passwordLength: 256,

  adultAge: 18,
  massCount: 99,
  massSizeMm: 300,

  imagesPerVisit: 20,
  imageSidePx: 2048,
  imageBytes: 8 * MEGABYTE,

  uploadRecords: 1000,
  uploadBytes: 16 * MEGABYTE,
  downloadRecords: 5000,

  sessionDays: 30,
  rejectedCopyDays: 30,
};
