rules_version = '2';

// No rule allows a write. The functions write for a document's owner after authenticating it.
service cloud.firestore {
  match /databases/{database}/documents {
    match /branches/{branchId} {
      // An ID token stays valid for an hour, so revocation relies on the device document.
      function isPairedDevice() {
        return request.auth != null
          && request.auth.token.branchId == branchId
          && exists(/databases/$(database)/documents/branches/$(branchId)/devices/$(request.auth.token.deviceId));
      }

      allow get: if isPairedDevice();

      match /{collection}/{documentId} {
        allow read: if collection in [
            'snapshot', 'sales', 'products', 'accounts', 'cashflow', 'parties', 'ledger', 'reports', 'alerts'
          ] && isPairedDevice();
      }
    }
  }
}
