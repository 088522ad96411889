rules_version = '2';

// Whatever is not allowed here is denied. The functions use the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /members/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // As nicknameSchema in contract/src/member.ts: 1 to 20 characters, trimmed, on one line.
      function isValidNickname(nickname) {
        return nickname is string
          && nickname.matches('[^\\p{Cc}]{1,20}')
          && !nickname.matches('\\p{Z}.*|.*\\p{Z}');
      }

      allow get: if isOwner();
      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['nickname'])
        && isValidNickname(request.resource.data.nickname);

      match /stamps/{stampId} {
        allow read: if isOwner();
      }

      match /holdings/{couponId} {
        allow read: if isOwner();
      }
    }
  }
}
