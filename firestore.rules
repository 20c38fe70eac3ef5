rules_version = '2';

// Everything that is not matched here is denied. Clients only read, except for
// the contact fields of their own user document; callables make all other writes.
service cloud.firestore {
  match /databases/{database}/documents {
    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function isUnlocked(user) {
      return user.locked_until == null || user.locked_until <= request.time.toMillis();
    }

    // An active, unlocked user with a PIN-verified session. A password alone has no pin_epoch claim.
    function isVerified() {
      return request.auth != null
        && getUser(request.auth.uid).status == 'active'
        && isUnlocked(getUser(request.auth.uid))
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

    // A distributor reads their retailers' records only while their own KYC is approved.
    function isApprovedUser(userId) {
      return isUser(userId) && getUser(request.auth.uid).kyc_status == 'approved';
    }

    function isDistributorOf(userId) {
      return isApprovedUser(getUser(userId).parent_id);
    }

    // One line without control or format characters, except ZWNJ and ZWJ, which Indic spelling needs.
    function isValidShopName(name) {
      return name is string && name.size() <= 120 && name.matches('[^ ].*')
        && name.matches('([^\\p{Cc}\\p{Cf}\\p{Zl}\\p{Zp}]|\\x{200C}|\\x{200D})+');
    }

    // search_tokens follows shop_name. It must keep the mobile, so a user can always be found.
    // Rules cannot iterate; only a list of strings equals itself after join and split.
    function hasValidSearchTokens(user) {
      let tokens = user.search_tokens;
      return tokens is list && tokens.size() <= 400
        && tokens.join('').size() <= 3000
        && tokens.join(' ').split(' ') == tokens
        && user.mobile in tokens;
    }

    function hasValidContactDetails(user) {
      return isValidShopName(user.shop_name)
        && user.email is string && user.email.size() <= 254
        && user.email.matches('[[:graph:]]+@[[:graph:]]+[.][[:graph:]]+')
        && user.state in [
          'AN', 'AP', 'AR', 'AS', 'BR', 'CH', 'CG', 'DH', 'DL', 'GA', 'GJ', 'HR',
          'HP', 'JK', 'JH', 'KA', 'KL', 'LA', 'LD', 'MP', 'MH', 'MN', 'ML', 'MZ',
          'NL', 'OD', 'PY', 'PB', 'RJ', 'SK', 'TN', 'TS', 'TR', 'UP', 'UK', 'WB'
        ]
        && hasValidSearchTokens(user);
    }

    match /users/{userId} {
      allow read: if isAdmin() || isUser(userId) || isApprovedUser(resource.data.parent_id);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['shop_name', 'email', 'state', 'search_tokens'])
        && hasValidContactDetails(request.resource.data);
    }

    match /wallets/{userId} {
      allow get: if isOwnerOrAdmin(userId) || isDistributorOf(userId);
      allow list: if isAdmin();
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

    // Rules cannot hide a field, so a slab's other rates are in documents of their own.
    match /distributorRates/{serviceName} {
      allow read: if isAdmin() || (isVerified() && getUser(request.auth.uid).role == 'distributor');
    }

    match /slabRates/{serviceName} {
      allow read: if isAdmin();
    }

    match /earnings/{userId} {
      allow get: if isOwnerOrAdmin(userId);
    }

    match /earningsTotals/{id} {
      allow get: if isOwnerOrAdmin(id.split('_')[0]);
    }

    match /retailerEarnings/{id} {
      allow read: if isAdmin() || isApprovedUser(resource.data.user_id);
    }

    match /settings/business {
      allow get: if isVerified();
    }

    // After a lost reply, the owner listens for a top-up or payout that may not exist.
    match /topups/{topupId} {
      allow get: if isUser(topupId.split('_')[0]);
      allow read: if isAdmin() || isUser(resource.data.user_id) || isApprovedUser(resource.data.approver_id);
    }

    // The id holds both parties, so either can listen before the first loan.
    match /dues/{duesId} {
      allow get: if isVerified() && request.auth.uid in duesId.split('_');
      allow read: if isAdmin() || isUser(resource.data.user_id) || isUser(resource.data.lender_id);
    }

    match /duesEntries/{entryId} {
      allow get: if isUser(entryId.split('_')[0]);
      allow read: if isAdmin() || isUser(resource.data.user_id) || isUser(resource.data.lender_id);
    }

    match /coupons/{couponId} {
      allow read: if isAdmin() || isUser(resource.data.assigned_to);
    }

    match /payouts/{payoutId} {
      allow get: if isUser(payoutId.split('_')[0]);
      allow read: if isAdmin() || isUser(resource.data.user_id);
    }

    match /sweeps/{userId} {
      allow get: if isOwnerOrAdmin(userId);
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

    match /journal/{entryId} {
      allow read: if isAdmin();
    }

    match /journalTotals/{period} {
      allow read: if isAdmin();
    }

    match /aepsEvidence/{transactionId} {
      allow read: if isAdmin();
    }

    match /riskAlerts/{alertId} {
      allow read: if isAdmin();
    }

    match /journalMonths/{month} {
      allow read: if isAdmin();
    }

    match /companyEntries/{entryId} {
      allow read: if isAdmin();
    }

    match /audit/{recordId} {
      allow read: if isAdmin();
    }

    match /partnerAlerts/{partnerId} {
      allow read: if isAdmin();
    }

    match /booksChecks/{checkId} {
      allow read: if isAdmin();
    }
  }
}
