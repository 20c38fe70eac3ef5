rules_version = '2';

// Everything that is not matched here is denied. Clients only read, except for
// the contact fields of their own user document; callables make all other writes.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    // An active user with a PIN-verified session. A password alone has no pin_epoch claim.
    function isVerified() {
      return request.auth != null
        && getUser(request.auth.uid).status == 'active'
        && getUser(request.auth.uid).pin_epoch == request.auth.token.get('pin_epoch', -1);
    }

    function isUser(userId) {
      return isVerified() && request.auth.uid == userId;
    }

    function isAdmin() {
      return isVerified()
        && request.auth.token.get('admin', false) == true
        && getUser(request.auth.uid).role == 'admin';
    }

    function isOwnerOrAdmin(userId) {
      return isUser(userId) || isAdmin();
    }

    function isDistributorOf(userId) {
      return isUser(getUser(userId).parent_id);
    }

    match /users/{userId} {
      allow read: if isAdmin() || isUser(userId) || isUser(resource.data.parent_id);
    }

    match /wallets/{userId} {
      allow get: if isOwnerOrAdmin(userId) || isDistributorOf(userId);
    }

    match /ledger/{entryId} {
      allow read: if isAdmin() || isUser(resource.data.user_id);
    }

    // Ids in these two collections start with the owner's uid, so a listener is
    // allowed before the document exists.
    match /transactions/{id} {
      allow get: if isOwnerOrAdmin(id.split('_')[0]) || isDistributorOf(id.split('_')[0]);
      allow list: if isAdmin() || isUser(resource.data.user_id) || isDistributorOf(resource.data.user_id);
    }

    match /dailyTotals/{id} {
      allow get: if isOwnerOrAdmin(id.split('_')[0]) || isDistributorOf(id.split('_')[0]);
      allow list: if isAdmin() || isUser(resource.data.user_id) || isDistributorOf(resource.data.user_id);
    }

    match /slabs/{slabId} {
      allow read: if isVerified();
    }

    match /settings/business {
      allow get: if isVerified();
    }

    match /topups/{topupId} {
      allow read: if isAdmin() || isUser(resource.data.user_id) || isUser(resource.data.approver_id);
    }

    match /coupons/{couponId} {
      allow read: if isAdmin() || isUser(resource.data.assigned_to);
    }

    match /payouts/{payoutId} {
      allow read: if isAdmin() || isUser(resource.data.user_id);
    }

    match /panApplications/{applicationId} {
      allow read: if isAdmin() || isUser(resource.data.user_id);
    }

    match /certificates/{userId} {
      allow get: if isOwnerOrAdmin(userId);
    }

    match /tickets/{ticketId} {
      allow read: if isAdmin() || isUser(resource.data.user_id);

      match /messages/{messageId} {
        allow read: if isOwnerOrAdmin(get(/databases/$(database)/documents/tickets/$(ticketId)).data.user_id);
      }
    }

    match /audit/{recordId} {
      allow read: if isAdmin();
    }

    match /booksChecks/{checkId} {
      allow read: if isAdmin();
    }
  }
}
