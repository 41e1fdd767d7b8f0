rules_version = '2';

// Members and operators reach their data only through functions, which take the uid from the ID
// token. No client reads or writes a document directly, not even its owner.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
