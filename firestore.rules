rules_version = '2';

// Whatever no rule allows is denied: loginCodes, invites, invitationLimits, counters, revocations,
// discardedVouchers, openingStocks, upgrades, attachment chunks, every delete, and every client write to
// vouchers, members and users.
// The shapes repeat src/domain/recordSchemas.ts, and the numbers repeat src/domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only verifyCode issues custom tokens. Any other provider has skipped the e-mailed code.
    function isSignedIn() {
      return request.auth != null && request.auth.token.firebase.sign_in_provider == 'custom';
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isName(value) {
      return isText(value, 200) && value != '';
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isDate(value) {
      return value.matches('(19|2[0-9])[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isGstin(value) {
      return value.matches('([0-9A-Z]{15})?');
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isAmount(value) {
      return isInteger(value, 0, 100000000000);
    }

    function isSystemAccountId(id) {
      return id in [
        'cash', 'bank', 'upi', 'card', 'sales', 'purchases', 'outputCgst', 'outputSgst', 'outputIgst',
        'inputCgst', 'inputSgst', 'inputIgst', 'stock', 'capital', 'roundOff', 'discountAllowed',
        'discountReceived', 'tdsReceivable', 'drawings', 'otherIncome', 'bankCharges', 'rent', 'salaries',
        'electricity', 'otherExpenses'
      ];
    }

    function isUnchanged(field) {
      return resource == null || request.resource.data[field] == resource.data[field];
    }

    // The latest updatedAt wins. It may be 5 minutes ahead, so a fast clock cannot block later edits.
    function isLatestEdit(data) {
      return data.serverUpdatedAt == request.time
        && isInteger(
          data.updatedAt,
          resource == null ? 0 : resource.data.updatedAt,
          request.time.toMillis() + 300000
        );
    }

    // A missing field fails the check that reads it, so hasOnly makes the set of fields exact.
    function isRecord(data, id, fields) {
      return data.keys().hasOnly(fields.concat(['id', 'createdBy', 'updatedAt', 'deleted', 'serverUpdatedAt']))
        && data.id == id
        && isId(id)
        && data.createdBy == (resource == null ? request.auth.uid : resource.data.createdBy)
        && data.deleted is bool
        && isLatestEdit(data);
    }

    function isBusiness(data) {
      return data.keys().hasOnly([
          'id', 'ownerId', 'updatedAt', 'serverUpdatedAt', 'name', 'registration', 'gstin', 'stateCode',
          'address', 'phone', 'upiId', 'bankDetails', 'terms', 'invoicePrefix', 'fyStartMonth',
          'firstNumberSeries', 'firstNumber', 'pricesIncludeGst', 'isServedAtPremises', 'claimsInputCredit',
          'booksLockedThrough', 'booksLockedAt', 'logoAttachmentId'
        ])
        && isUnchanged('id')
        && isUnchanged('ownerId')
        && isLatestEdit(data)
        && isName(data.name)
        && data.registration in ['regular', 'composition', 'unregistered']
        && isGstin(data.gstin)
        && data.stateCode.matches('[0-9]{2}')
        && isText(data.address, 500)
        && isText(data.phone, 64)
        && isText(data.upiId, 200)
        && isText(data.bankDetails, 1000)
        && isText(data.terms, 1000)
        && data.invoicePrefix.matches('[A-Z0-9][A-Z0-9-]{0,3}')
        && !(data.invoicePrefix in ['PUR', 'RCT', 'PAY', 'JV', 'CN', 'DN', 'ADJ', 'OPN', 'REV', 'EST'])
        && isInteger(data.fyStartMonth, 1, 12)
        && isText(data.firstNumberSeries, 64)
        && isInteger(data.firstNumber, 1, 999999)
        && data.pricesIncludeGst is bool
        && data.isServedAtPremises is bool
        && data.claimsInputCredit is bool
        && (data.booksLockedThrough == null || isDate(data.booksLockedThrough))
        && (data.booksLockedAt == null || data.booksLockedAt is int)
        && (data.logoAttachmentId == null || isId(data.logoAttachmentId));
    }

    function isItem(data, id) {
      return isRecord(data, id, [
          'name', 'sku', 'barcode', 'unit', 'unitLabel', 'saleRatePaise', 'isSaleTaxInclusive', 'gstRateBps',
          'zeroRateKind', 'hsn', 'tracksStock', 'reorderLevelMilli'
        ])
        && isName(data.name)
        && isText(data.sku, 64)
        && isText(data.barcode, 64)
        && data.unit in ['pcs', 'kg', 'ltr', 'box', 'custom']
        && isText(data.unitLabel, 200)
        && isAmount(data.saleRatePaise)
        && data.isSaleTaxInclusive is bool
        && data.gstRateBps in [0, 10, 25, 100, 150, 300, 500, 600, 750, 1200, 1800, 2800, 4000]
        && data.zeroRateKind in ['nil', 'exempt', 'nonGst']
        && isText(data.hsn, 64)
        && data.tracksStock is bool
        && (data.reorderLevelMilli == null || isInteger(data.reorderLevelMilli, 0, 999999999999));
    }

    function isItemCost(data, id) {
      return isRecord(data, id, ['purchaseRatePaise', 'isPurchaseTaxInclusive'])
        && isAmount(data.purchaseRatePaise)
        && data.isPurchaseTaxInclusive is bool;
    }

    // A party's id is also the id of its ledger account, so it cannot be a system account's.
    function isParty(data, id) {
      return isRecord(data, id, ['type', 'name', 'phone', 'email', 'gstin', 'stateCode', 'address', 'creditDays'])
        && !isSystemAccountId(id)
        && data.type in ['customer', 'supplier']
        && isUnchanged('type')
        && isName(data.name)
        && isText(data.phone, 64)
        && isText(data.email, 200)
        && isGstin(data.gstin)
        && data.stateCode.matches('([0-9]{2})?')
        && isText(data.address, 500)
        && (data.creditDays == null || isInteger(data.creditDays, 0, 365));
    }

    function isCustomAccount(data, id) {
      return isRecord(data, id, ['name', 'group', 'isSystem'])
        && !isSystemAccountId(id)
        && isName(data.name)
        && data.group in ['asset', 'liability', 'income', 'expense', 'equity']
        && data.isSystem == false;
    }

    // Rules cannot iterate over lines, so devices check an estimate's nested values when they pull it.
    function isEstimate(data, id) {
      return isRecord(data, id, [
          'business', 'party', 'isGst', 'placeOfSupply', 'isInterState', 'lines', 'billDiscountPaise', 'totals',
          'number', 'kind', 'date', 'validUntil', 'deliveryAddress', 'note', 'isCancelled'
        ])
        && data.business is map
        && (data.party == null || data.party is map)
        && data.isGst is bool
        && data.placeOfSupply.matches('[0-9]{2}')
        && data.isInterState is bool
        && data.lines is list
        && data.lines.size() <= 500
        && isAmount(data.billDiscountPaise)
        && isAmount(data.totals.totalPaise)
        && isText(data.number, 64)
        && data.kind in ['quotation', 'proforma']
        && isDate(data.date)
        && isDate(data.validUntil)
        && isText(data.get('deliveryAddress', ''), 500)
        && isText(data.note, 500)
        && data.isCancelled is bool;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /businesses/{businessId} {
      function getMemberPath() {
        return /databases/$(database)/documents/businesses/$(businessId)/members/$(request.auth.uid);
      }

      function hasRole(roles) {
        return isSignedIn()
          && exists(getMemberPath())
          && get(getMemberPath()).data.removedAt == null
          && get(getMemberPath()).data.role in roles;
      }

      function isMember() {
        return hasRole(['owner', 'staff', 'accountant']);
      }

      function isOwner() {
        return hasRole(['owner']);
      }

      function canViewBooks() {
        return hasRole(['owner', 'accountant']);
      }

      // isRecord ties createdBy to the caller on create and to the stored value on update.
      function isStaffCreator() {
        return hasRole(['staff']) && isUser(request.resource.data.createdBy);
      }

      allow get: if isMember();
      allow update: if isOwner() && isBusiness(request.resource.data);

      // A removed member still reads their own document, which tells their device of the removal.
      match /members/{userId} {
        allow get: if isUser(userId);
        allow read: if isMember();
      }

      match /items/{id} {
        allow read: if isMember();
        allow create, update: if isOwner() && isItem(request.resource.data, id);
      }

      match /itemCosts/{id} {
        allow read: if canViewBooks();
        allow create, update: if isOwner() && isItemCost(request.resource.data, id);
      }

      match /accounts/{id} {
        allow read: if canViewBooks();
        allow create, update: if isOwner() && isCustomAccount(request.resource.data, id);
      }

      match /parties/{id} {
        allow read: if canViewBooks() || (isMember() && resource.data.type == 'customer');
        allow get: if isMember() && resource == null;
        allow create, update: if (isOwner() || (isStaffCreator() && request.resource.data.type == 'customer'))
          && isParty(request.resource.data, id);
      }

      match /estimates/{id} {
        allow read: if isMember();
        allow create, update: if (isOwner() || isStaffCreator()) && isEstimate(request.resource.data, id);
      }

      match /vouchers/{id} {
        allow read: if canViewBooks();
      }

      match /staffVouchers/{id} {
        allow read: if isMember();
      }

      match /rejectedVouchers/{id} {
        allow read: if isOwner();
      }

      match /attachments/{id} {
        allow read: if canViewBooks() || (isMember() && resource.data.isVisibleToStaff == true);
      }
    }
  }
}
