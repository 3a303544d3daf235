import pick from 'lodash-es/pick.js';
import { serializePublicClassified } from '../classifieds/serializers.js';
import { findMessage } from '../conversations/message-queries.js';
import { serializeMessage } from '../conversations/serializers.js';
import { serializePublicFacility } from '../facilities/serializers.js';
import { findListing } from '../listings/queries.js';
import { findUser } from '../profiles/queries.js';
import { isSuspended, serializeMember } from '../profiles/serializers.js';
import { serializePublicWantedPost } from '../wanted-posts/serializers.js';
import { listOpenFlagReasons } from './flag-queries.js';

const CONTENT_SERIALIZERS = {
  facility: (facility) => ({ facility: serializePublicFacility(facility) }),
  wanted: (wantedPost) => ({ wantedPost: serializePublicWantedPost(wantedPost) }),
  classified: (classified) => ({ classified: serializePublicClassified(classified) }),
  message: (message) => ({ message: serializeMessage(message) }),
};

export function serializeFlag(flag) {
  return pick(flag, ['id', 'targetType', 'targetId', 'reason', 'createdAt']);
}

export function serializeFlaggedContent(database, { id, targetType, targetId, createdAt }) {
  const target =
    targetType === 'message'
      ? findMessage(database, targetId)
      : findListing(database, targetType, targetId);
  const author = findUser(database, target.authorId ?? target.senderId);
  return {
    id,
    targetType,
    targetId,
    createdAt,
    author: serializeMember(author),
    isAuthorSuspended: isSuspended(author),
    reasons: listOpenFlagReasons(database, targetId),
    ...CONTENT_SERIALIZERS[targetType](target),
  };
}
