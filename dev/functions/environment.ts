// Keeps the Google libraries from probing the metadata server. The emulator's discovery process
// does not inherit this variable from the scripts.
process.env.METADATA_SERVER_DETECTION = 'none';
