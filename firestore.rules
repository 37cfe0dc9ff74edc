rules_version = '2';

// Whatever no rule allows is denied, including `purchases`, which only Cloud Functions read and write.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isValidAlertSettings(settings) {
      return settings.keys().hasOnly([
          'budgetEnabled', 'rejectedEnabled', 'stoppedEnabled', 'jumpEnabled', 'budgetThresholdPct', 'jumpThresholdPct'
        ])
        && settings.budgetEnabled is bool
        && settings.rejectedEnabled is bool
        && settings.stoppedEnabled is bool
        && settings.jumpEnabled is bool
        && isIntegerInRange(settings.budgetThresholdPct, 50, 100)
        && isIntegerInRange(settings.jumpThresholdPct, 10, 500);
    }

    match /alertSettings/{uid} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isValidAlertSettings(request.resource.data);
    }

    match /entitlements/{uid} {
      allow get: if isOwner(uid);
    }
  }
}
