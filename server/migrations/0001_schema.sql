CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"text" text NOT NULL,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"visibility" text NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "activity_likes" (
	"user_id" uuid NOT NULL,
	"activity_id" uuid NOT NULL,
	CONSTRAINT "activity_likes_user_id_activity_id_pk" PRIMARY KEY("user_id","activity_id")
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"address" jsonb NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid NOT NULL,
	"advertiser" text NOT NULL,
	"text" text NOT NULL,
	"link_url" text NOT NULL,
	"media_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"view_count" bigint DEFAULT 0 NOT NULL,
	"tap_count" bigint DEFAULT 0 NOT NULL,
	"visibility" text NOT NULL,
	CONSTRAINT "ad_times_ordered" CHECK ("ads"."start_at" < "ads"."end_at")
);
--> statement-breakpoint
CREATE TABLE "auction_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auction_id" uuid NOT NULL,
	"bidder_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auction_offers_auctionId_bidderId_unique" UNIQUE("auction_id","bidder_id")
);
--> statement-breakpoint
CREATE TABLE "auctions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"visibility" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"start_price_cents" integer NOT NULL,
	"min_step_cents" integer NOT NULL,
	"duration_hours" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"paused_at" timestamp (3) with time zone,
	"extension_count" integer DEFAULT 0 NOT NULL,
	"bid_count" integer DEFAULT 0 NOT NULL,
	"current_bid_cents" integer,
	"highest_bidder_id" uuid
);
--> statement-breakpoint
CREATE TABLE "bidders" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"policy_accepted_at" timestamp (3) with time zone NOT NULL,
	"suspended_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "bids" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auction_id" uuid NOT NULL,
	"bidder_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bids_auctionId_amountCents_unique" UNIQUE("auction_id","amount_cents")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"target_id" uuid NOT NULL,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audition_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "audition_entries_entry_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 101 CACHE 1),
	"audition_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"round" integer DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'submitted' NOT NULL,
	"is_showcased" boolean DEFAULT false NOT NULL,
	CONSTRAINT "audition_entries_userId_auditionId_unique" UNIQUE("user_id","audition_id")
);
--> statement-breakpoint
CREATE TABLE "audition_rounds" (
	"audition_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"task" text NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"published_at" timestamp (3) with time zone,
	CONSTRAINT "audition_rounds_audition_id_round_pk" PRIMARY KEY("audition_id","round")
);
--> statement-breakpoint
CREATE TABLE "audition_submissions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"entry_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"video_media_id" uuid NOT NULL,
	"visibility" text NOT NULL,
	"decision" text,
	"feedback" text DEFAULT '' NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "audition_submissions_entryId_round_unique" UNIQUE("entry_id","round")
);
--> statement-breakpoint
CREATE TABLE "auditions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid NOT NULL,
	"field" text NOT NULL,
	"title" text NOT NULL,
	"brief" text NOT NULL,
	"cover_media_id" uuid NOT NULL,
	"opens_at" timestamp (3) with time zone NOT NULL,
	"current_round" integer DEFAULT 1 NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"visibility" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_name" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auth_sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "call_ratings" (
	"slot_id" uuid NOT NULL,
	"rater_id" uuid NOT NULL,
	"score" integer NOT NULL,
	"tags" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_ratings_slot_id_rater_id_pk" PRIMARY KEY("slot_id","rater_id"),
	CONSTRAINT "call_score_in_range" CHECK ("call_ratings"."score" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "call_rule_acceptances" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_settings" (
	"star_id" uuid PRIMARY KEY NOT NULL,
	"excluded_topics" text[] DEFAULT '{}' NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_slot_alerts" (
	"star_id" uuid NOT NULL,
	"fan_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_slot_alerts_star_id_fan_id_pk" PRIMARY KEY("star_id","fan_id")
);
--> statement-breakpoint
CREATE TABLE "call_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"batch_id" uuid,
	"start_at" timestamp (3) with time zone NOT NULL,
	"length_min" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reserved_by" uuid,
	"booked_by" uuid,
	"purchase_id" uuid,
	"name_pronunciation" text DEFAULT '' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_slots_purchaseId_unique" UNIQUE("purchase_id"),
	CONSTRAINT "call_length_in_range" CHECK ("call_slots"."length_min" between 1 and 30),
	CONSTRAINT "call_booking_has_purchase" CHECK ("call_slots"."status" <> 'booked' or ("call_slots"."booked_by" is not null and "call_slots"."purchase_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "cases_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"snapshot" jsonb NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"severity" text NOT NULL,
	"category" text,
	"report_count" integer DEFAULT 0 NOT NULL,
	"audience_count" integer DEFAULT 0 NOT NULL,
	"priority" bigint NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"is_auto_hidden" boolean DEFAULT false NOT NULL,
	"claimed_by_id" uuid,
	"claim_expires_at" timestamp (3) with time zone,
	"legal_hold_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target_id" uuid NOT NULL,
	"category" text NOT NULL,
	"note" text NOT NULL,
	"edited_text" text,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_reporterId_targetId_unique" UNIQUE("reporter_id","target_id")
);
--> statement-breakpoint
CREATE TABLE "fan_groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text,
	"member_count" integer DEFAULT 0 NOT NULL,
	"slow_mode_seconds" integer DEFAULT 0 NOT NULL,
	"raid_mode_started_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "member_count_not_negative" CHECK ("fan_groups"."member_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "group_message_reactions" (
	"user_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"reaction" text NOT NULL,
	CONSTRAINT "group_message_reactions_user_id_message_id_reaction_pk" PRIMARY KEY("user_id","message_id","reaction")
);
--> statement-breakpoint
CREATE TABLE "group_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"group_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"reply_to_id" uuid,
	"reaction_counts" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"visibility" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_mutes" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"muted_until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_mutes_group_id_user_id_pk" PRIMARY KEY("group_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "group_read_markers" (
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "group_read_markers_user_id_group_id_pk" PRIMARY KEY("user_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "greeting_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fan_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"recipient" text NOT NULL,
	"occasion" text NOT NULL,
	"occasion_date" date NOT NULL,
	"note" text NOT NULL,
	"request_visibility" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"is_reserved" boolean DEFAULT false NOT NULL,
	"purchase_id" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"video_media_id" uuid,
	"video_visibility" text,
	"decline_reason" text,
	"closed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "greeting_orders_purchaseId_unique" UNIQUE("purchase_id"),
	CONSTRAINT "greeting_orders_videoMediaId_unique" UNIQUE("video_media_id"),
	CONSTRAINT "greeting_paid_has_purchase" CHECK (("greeting_orders"."status" = 'draft') = ("greeting_orders"."purchase_id" is null))
);
--> statement-breakpoint
CREATE TABLE "greeting_settings" (
	"star_id" uuid PRIMARY KEY NOT NULL,
	"is_enabled" boolean NOT NULL,
	"price_cents" integer NOT NULL,
	"max_open_orders" integer
);
--> statement-breakpoint
CREATE TABLE "group_activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"group_a_id" uuid NOT NULL,
	"group_b_id" uuid NOT NULL,
	"stance_a" text NOT NULL,
	"stance_b" text NOT NULL,
	"votes_a" integer DEFAULT 0 NOT NULL,
	"votes_b" integer DEFAULT 0 NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"announced_status" text,
	CONSTRAINT "group_activity_groups_differ" CHECK ("group_activities"."group_a_id" <> "group_activities"."group_b_id"),
	CONSTRAINT "group_activity_times_ordered" CHECK ("group_activities"."start_at" < "group_activities"."end_at")
);
--> statement-breakpoint
CREATE TABLE "group_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"activity_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"visibility" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_entry_likes" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	CONSTRAINT "group_entry_likes_user_id_entry_id_pk" PRIMARY KEY("user_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "group_votes" (
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	CONSTRAINT "group_votes_activity_id_user_id_pk" PRIMARY KEY("activity_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seat_id" uuid NOT NULL,
	"code" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "certificates_seatId_unique" UNIQUE("seat_id"),
	CONSTRAINT "certificates_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "learning_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"objectives" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"visibility" text NOT NULL,
	"is_answered" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"source_purchase_id" uuid NOT NULL,
	"spent_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "credits_sourcePurchaseId_unique" UNIQUE("source_purchase_id")
);
--> statement-breakpoint
CREATE TABLE "earnings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchase_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"gross_cents" integer NOT NULL,
	"fee_cents" integer NOT NULL,
	"commission_cents" integer NOT NULL,
	"net_cents" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reversed_at" timestamp (3) with time zone,
	CONSTRAINT "earnings_purchaseId_starId_unique" UNIQUE("purchase_id","star_id"),
	CONSTRAINT "earning_balances" CHECK ("earnings"."gross_cents" = "earnings"."fee_cents" + "earnings"."commission_cents" + "earnings"."net_cents")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchase_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"store_tx_id" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entitlements_purchaseId_unique" UNIQUE("purchase_id"),
	CONSTRAINT "entitlements_storeTxId_unique" UNIQUE("store_tx_id")
);
--> statement-breakpoint
CREATE TABLE "purchase_intents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_ids" uuid[] DEFAULT '{}' NOT NULL,
	"product_kind" text NOT NULL,
	"item_id" uuid NOT NULL,
	"title" text NOT NULL,
	"image_media_id" uuid,
	"path" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"payment_method" text NOT NULL,
	"card_payment_id" text,
	"status" text DEFAULT 'open' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_ids" uuid[] DEFAULT '{}' NOT NULL,
	"product_kind" text NOT NULL,
	"item_id" uuid NOT NULL,
	"title" text NOT NULL,
	"image_media_id" uuid,
	"path" text NOT NULL,
	"amount_cents" integer NOT NULL,
	"due_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"intent_id" uuid,
	"provider" text NOT NULL,
	"transaction_id" text,
	"payment_due_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchases_transactionId_unique" UNIQUE("transaction_id"),
	CONSTRAINT "purchase_amount_positive" CHECK ("purchases"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchase_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"method" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_purchaseId_unique" UNIQUE("purchase_id")
);
--> statement-breakpoint
CREATE TABLE "live_calls" (
	"slot_id" uuid PRIMARY KEY NOT NULL,
	"extra_minutes" integer DEFAULT 0 NOT NULL,
	"topic_prompt_at" timestamp (3) with time zone,
	"stop_cause" text,
	"stopped_by" uuid,
	"stopped_at" timestamp (3) with time zone,
	"evidence_media_id" uuid,
	"photo_status" text DEFAULT 'none' NOT NULL,
	"photo_requested_by" uuid,
	"photo_due_at" timestamp (3) with time zone,
	"photo_media_id" uuid,
	"photo_date" text,
	"outcome" text,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"connected_seconds" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "market_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"visibility" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"price_cents" integer NOT NULL,
	"stock" integer NOT NULL,
	"reserved_count" integer DEFAULT 0 NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "market_item_not_oversold" CHECK ("market_items"."reserved_count" between 0 and "market_items"."stock")
);
--> statement-breakpoint
CREATE TABLE "blocked_media_hashes" (
	"media_id" uuid NOT NULL,
	"hash" bit(64) NOT NULL,
	CONSTRAINT "blocked_media_hashes_media_id_hash_pk" PRIMARY KEY("media_id","hash")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'processing' NOT NULL,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"duration_ms" integer,
	"blurhash" text,
	"nudity_score" real,
	"text_rule" text,
	"perceptual_hashes" text[] DEFAULT '{}' NOT NULL,
	"rejection_reason" text,
	"target_type" text,
	"target_id" uuid,
	"is_withheld" boolean DEFAULT false NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"review_priority" bigint GENERATED ALWAYS AS (((case when purpose = 'greeting' then 10 else 30 end) - floor(10 * greatest(nudity_score, case when text_rule is null then 0 else 0.6 end)))::bigint * 10000000000 + extract(epoch from created_at at time zone 'UTC')::bigint) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meetup_venues" (
	"meetup_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"seat_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"checked_in_at" timestamp (3) with time zone,
	CONSTRAINT "tickets_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"actor_id" uuid,
	"target_id" uuid,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"params" jsonb NOT NULL,
	"path" text NOT NULL,
	"reminder_key" text,
	"deliver_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "paid_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"title" text NOT NULL,
	"caption" text NOT NULL,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"price_cents" integer NOT NULL,
	"visibility" text NOT NULL,
	"revision" jsonb,
	"submitted_at" timestamp (3) with time zone,
	"rejection_reason" text,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"amount_cents" integer NOT NULL,
	"reference" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_amount_positive" CHECK ("payouts"."amount_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "qa_bundles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"total" integer NOT NULL,
	"remaining" integer NOT NULL,
	"first_question_at" timestamp (3) with time zone,
	"first_reply_at" timestamp (3) with time zone,
	"refunded_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "qa_bundles_purchaseId_unique" UNIQUE("purchase_id"),
	CONSTRAINT "qa_remaining_in_range" CHECK ("qa_bundles"."remaining" between 0 and "qa_bundles"."total")
);
--> statement-breakpoint
CREATE TABLE "qa_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"bundle_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text NOT NULL,
	"question_status" text,
	"question_number" integer,
	"question_id" uuid,
	"visibility" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qa_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"star_id" uuid NOT NULL,
	"question_count" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"is_withdrawn" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "qa_threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"fan_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	CONSTRAINT "qa_threads_fanId_starId_unique" UNIQUE("fan_id","star_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_answers" (
	"user_id" uuid NOT NULL,
	"quiz_id" uuid NOT NULL,
	"choice" smallint NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	"previous_answers" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "quiz_answers_user_id_quiz_id_pk" PRIMARY KEY("user_id","quiz_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_disputes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"quiz_id" uuid NOT NULL,
	"event_id" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reply" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quiz_disputes_userId_eventId_unique" UNIQUE("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_events" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "quiz_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"quiz_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"reason" text,
	"closes_at" timestamp (3) with time zone,
	"correct_index" smallint,
	"previous_index" smallint,
	"source_name" text,
	"unnotified_choices" smallint[] DEFAULT '{}' NOT NULL,
	"notification_cursor" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_group_tallies" (
	"quiz_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	"choice" smallint NOT NULL,
	"answer_count" integer NOT NULL,
	CONSTRAINT "quiz_group_tallies_quiz_id_group_id_choice_pk" PRIMARY KEY("quiz_id","group_id","choice")
);
--> statement-breakpoint
CREATE TABLE "quiz_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hide_quiz_results" boolean DEFAULT false NOT NULL,
	"reminders_enabled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quiz_score_buckets" (
	"period_key" text NOT NULL,
	"correct_count" integer NOT NULL,
	"player_count" integer NOT NULL,
	CONSTRAINT "quiz_score_buckets_period_key_correct_count_pk" PRIMARY KEY("period_key","correct_count")
);
--> statement-breakpoint
CREATE TABLE "quiz_scores" (
	"period_key" text NOT NULL,
	"user_id" uuid NOT NULL,
	"correct_count" integer NOT NULL,
	CONSTRAINT "quiz_scores_period_key_user_id_pk" PRIMARY KEY("period_key","user_id")
);
--> statement-breakpoint
CREATE TABLE "quiz_scorings" (
	"quiz_id" uuid NOT NULL,
	"period_key" text NOT NULL,
	"scored_index" smallint,
	CONSTRAINT "quiz_scorings_quiz_id_period_key_pk" PRIMARY KEY("quiz_id","period_key")
);
--> statement-breakpoint
CREATE TABLE "quiz_star_answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"quiz_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"choice" smallint NOT NULL,
	"comment" text NOT NULL,
	"visibility" text NOT NULL,
	"answered_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quiz_star_answers_quizId_unique" UNIQUE("quiz_id")
);
--> statement-breakpoint
CREATE TABLE "quizzes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"state" text NOT NULL,
	"field" text NOT NULL,
	"question" text NOT NULL,
	"options" text[] NOT NULL,
	"resolution_criteria" text NOT NULL,
	"featured_star_id" uuid,
	"revision" integer DEFAULT 1 NOT NULL,
	"cover_media_id" uuid,
	"opens_at" timestamp (3) with time zone NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"is_closed_retroactively" boolean DEFAULT false NOT NULL,
	"answer_count" integer DEFAULT 0 NOT NULL,
	"answer_distribution" integer[],
	"correct_index" smallint,
	"result_summary" text,
	"source_name" text,
	"source_url" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quiz_option_count" CHECK (cardinality("quizzes"."options") between 2 and 6),
	CONSTRAINT "quiz_result_matches_state" CHECK (("quizzes"."state" = 'settled') = ("quizzes"."correct_index" is not null)),
	CONSTRAINT "quiz_result_is_option" CHECK ("quizzes"."correct_index" between 0 and cardinality("quizzes"."options") - 1)
);
--> statement-breakpoint
CREATE TABLE "presence_intervals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"connected_at" timestamp (3) with time zone NOT NULL,
	"disconnected_at" timestamp (3) with time zone,
	"is_server_fault" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"is_muted_by_host" boolean DEFAULT false NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"client_id" uuid,
	"session_id" uuid,
	"node_id" uuid,
	"feed_id" uuid,
	"is_connected" boolean DEFAULT false NOT NULL,
	"is_microphone_on" boolean DEFAULT true NOT NULL,
	"is_camera_on" boolean DEFAULT true NOT NULL,
	"is_ready" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "room_members_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "room_nodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"change_job_name" text,
	"starts_at" timestamp (3) with time zone,
	"ends_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"is_ended_by_staff" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "appeals" (
	"decision_id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"statement" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "appeals_caseId_unique" UNIQUE("case_id")
);
--> statement-breakpoint
CREATE TABLE "banned_identifiers" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"staff_id" uuid,
	"outcome" text NOT NULL,
	"rule" text,
	"note" text DEFAULT '' NOT NULL,
	"sanction" text,
	"sanction_ends_at" timestamp (3) with time zone,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "decisions_caseId_unique" UNIQUE("case_id")
);
--> statement-breakpoint
CREATE TABLE "schedule_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"star_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hosted_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"mode" text NOT NULL,
	"star_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"cover_media_id" uuid,
	"visibility" text NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"price_cents" integer NOT NULL,
	"capacity" integer NOT NULL,
	"taken_count" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"cancellation_cause" text,
	"started_at" timestamp (3) with time zone,
	CONSTRAINT "hosted_event_capacity" CHECK ("hosted_events"."taken_count" between 0 and "hosted_events"."capacity")
);
--> statement-breakpoint
CREATE TABLE "seats" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"publish_requested_at" timestamp (3) with time zone,
	"attended_seconds" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "seats_purchaseId_unique" UNIQUE("purchase_id"),
	CONSTRAINT "seats_userId_eventId_unique" UNIQUE("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "shipment_lines" (
	"shipment_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"title" text NOT NULL,
	"image_media_id" uuid,
	"unit_price_cents" integer NOT NULL,
	"quantity" integer NOT NULL,
	CONSTRAINT "shipment_lines_shipment_id_listing_id_pk" PRIMARY KEY("shipment_id","listing_id"),
	CONSTRAINT "shipment_line_quantity_positive" CHECK ("shipment_lines"."quantity" > 0)
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"buyer_id" uuid NOT NULL,
	"product_kind" text NOT NULL,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"purchase_id" uuid,
	"address" jsonb,
	"delivery_fee_cents" integer NOT NULL,
	"carrier" text,
	"tracking_number" text,
	"cancellation_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"shipped_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "souvenir_events" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "souvenir_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"souvenir_id" uuid NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"media_id" uuid,
	"staff_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "souvenir_settings" (
	"star_id" uuid PRIMARY KEY NOT NULL,
	"signing_fee_cents" integer NOT NULL,
	"is_accepting" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "souvenirs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "souvenirs_reference_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 2001 CACHE 1),
	"fan_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"visibility" text NOT NULL,
	"address" jsonb,
	"status" text DEFAULT 'unpaid' NOT NULL,
	"is_rejected" boolean DEFAULT false NOT NULL,
	"signing_fee_cents" integer NOT NULL,
	"courier_fee_cents" integer NOT NULL,
	"purchase_id" uuid,
	"carrier" text,
	"tracking_number" text,
	"signing_reported_at" timestamp (3) with time zone,
	"status_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"fan_id" uuid NOT NULL,
	"star_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_fan_id_star_id_pk" PRIMARY KEY("fan_id","star_id")
);
--> statement-breakpoint
CREATE TABLE "star_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"field" text NOT NULL,
	"occupation" text NOT NULL,
	"bio" text NOT NULL,
	"status" text NOT NULL,
	"rejection_reason" text,
	"proof_media_ids" uuid[] DEFAULT '{}' NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"applied_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follower_count_not_negative" CHECK ("star_profiles"."follower_count" >= 0)
);
--> statement-breakpoint
CREATE TABLE "text_terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"normalized_text" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "text_terms_normalizedText_unique" UNIQUE("normalized_text")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" text DEFAULT 'fan' NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"search_name" text DEFAULT '' NOT NULL,
	"email" text,
	"phone" text,
	"birth_date" date,
	"terms_accepted_at" timestamp (3) with time zone,
	"language" text DEFAULT 'en' NOT NULL,
	"avatar_media_id" uuid,
	"pending_avatar_media_id" uuid,
	"account_status" text DEFAULT 'active' NOT NULL,
	"muted_until" timestamp (3) with time zone,
	"disabled_notification_categories" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_likes" ADD CONSTRAINT "activity_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_likes" ADD CONSTRAINT "activity_likes_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auction_offers" ADD CONSTRAINT "auction_offers_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auction_offers" ADD CONSTRAINT "auction_offers_bidder_id_users_id_fk" FOREIGN KEY ("bidder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auctions" ADD CONSTRAINT "auctions_highest_bidder_id_users_id_fk" FOREIGN KEY ("highest_bidder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bidders" ADD CONSTRAINT "bidders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_auction_id_auctions_id_fk" FOREIGN KEY ("auction_id") REFERENCES "public"."auctions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_bidder_id_users_id_fk" FOREIGN KEY ("bidder_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audition_entries" ADD CONSTRAINT "audition_entries_audition_id_auditions_id_fk" FOREIGN KEY ("audition_id") REFERENCES "public"."auditions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audition_entries" ADD CONSTRAINT "audition_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audition_rounds" ADD CONSTRAINT "audition_rounds_audition_id_auditions_id_fk" FOREIGN KEY ("audition_id") REFERENCES "public"."auditions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audition_submissions" ADD CONSTRAINT "audition_submissions_entry_id_audition_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."audition_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auditions" ADD CONSTRAINT "auditions_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_ratings" ADD CONSTRAINT "call_ratings_slot_id_call_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."call_slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_ratings" ADD CONSTRAINT "call_ratings_rater_id_users_id_fk" FOREIGN KEY ("rater_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_rule_acceptances" ADD CONSTRAINT "call_rule_acceptances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_settings" ADD CONSTRAINT "call_settings_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_slot_alerts" ADD CONSTRAINT "call_slot_alerts_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_slot_alerts" ADD CONSTRAINT "call_slot_alerts_fan_id_users_id_fk" FOREIGN KEY ("fan_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_slots" ADD CONSTRAINT "call_slots_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_slots" ADD CONSTRAINT "call_slots_reserved_by_users_id_fk" FOREIGN KEY ("reserved_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_slots" ADD CONSTRAINT "call_slots_booked_by_users_id_fk" FOREIGN KEY ("booked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_slots" ADD CONSTRAINT "call_slots_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_claimed_by_id_users_id_fk" FOREIGN KEY ("claimed_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fan_groups" ADD CONSTRAINT "fan_groups_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_message_reactions" ADD CONSTRAINT "group_message_reactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_message_reactions" ADD CONSTRAINT "group_message_reactions_message_id_group_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."group_messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_messages" ADD CONSTRAINT "group_messages_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_messages" ADD CONSTRAINT "group_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_messages" ADD CONSTRAINT "group_messages_reply_to_id_group_messages_id_fk" FOREIGN KEY ("reply_to_id") REFERENCES "public"."group_messages"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_mutes" ADD CONSTRAINT "group_mutes_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_mutes" ADD CONSTRAINT "group_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_read_markers" ADD CONSTRAINT "group_read_markers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_read_markers" ADD CONSTRAINT "group_read_markers_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "greeting_orders" ADD CONSTRAINT "greeting_orders_fan_id_users_id_fk" FOREIGN KEY ("fan_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "greeting_orders" ADD CONSTRAINT "greeting_orders_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "greeting_orders" ADD CONSTRAINT "greeting_orders_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "greeting_settings" ADD CONSTRAINT "greeting_settings_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_activities" ADD CONSTRAINT "group_activities_group_a_id_fan_groups_id_fk" FOREIGN KEY ("group_a_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_activities" ADD CONSTRAINT "group_activities_group_b_id_fan_groups_id_fk" FOREIGN KEY ("group_b_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_entries" ADD CONSTRAINT "group_entries_activity_id_group_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."group_activities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_entries" ADD CONSTRAINT "group_entries_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_entries" ADD CONSTRAINT "group_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_entry_likes" ADD CONSTRAINT "group_entry_likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_entry_likes" ADD CONSTRAINT "group_entry_likes_entry_id_group_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."group_entries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_votes" ADD CONSTRAINT "group_votes_activity_id_group_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."group_activities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_votes" ADD CONSTRAINT "group_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_votes" ADD CONSTRAINT "group_votes_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_seat_id_seats_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."seats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "learning_sessions" ADD CONSTRAINT "learning_sessions_id_hosted_events_id_fk" FOREIGN KEY ("id") REFERENCES "public"."hosted_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_questions" ADD CONSTRAINT "session_questions_session_id_hosted_events_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."hosted_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_questions" ADD CONSTRAINT "session_questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credits" ADD CONSTRAINT "credits_source_purchase_id_purchases_id_fk" FOREIGN KEY ("source_purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earnings" ADD CONSTRAINT "earnings_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earnings" ADD CONSTRAINT "earnings_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_intents" ADD CONSTRAINT "purchase_intents_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_calls" ADD CONSTRAINT "live_calls_slot_id_call_slots_id_fk" FOREIGN KEY ("slot_id") REFERENCES "public"."call_slots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_calls" ADD CONSTRAINT "live_calls_stopped_by_users_id_fk" FOREIGN KEY ("stopped_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_calls" ADD CONSTRAINT "live_calls_evidence_media_id_media_id_fk" FOREIGN KEY ("evidence_media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_calls" ADD CONSTRAINT "live_calls_photo_requested_by_users_id_fk" FOREIGN KEY ("photo_requested_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_calls" ADD CONSTRAINT "live_calls_photo_media_id_media_id_fk" FOREIGN KEY ("photo_media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "market_items" ADD CONSTRAINT "market_items_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetup_venues" ADD CONSTRAINT "meetup_venues_meetup_id_hosted_events_id_fk" FOREIGN KEY ("meetup_id") REFERENCES "public"."hosted_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_seat_id_seats_id_fk" FOREIGN KEY ("seat_id") REFERENCES "public"."seats"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paid_posts" ADD CONSTRAINT "paid_posts_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_bundles" ADD CONSTRAINT "qa_bundles_thread_id_qa_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."qa_threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_bundles" ADD CONSTRAINT "qa_bundles_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_messages" ADD CONSTRAINT "qa_messages_thread_id_qa_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."qa_threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_messages" ADD CONSTRAINT "qa_messages_bundle_id_qa_bundles_id_fk" FOREIGN KEY ("bundle_id") REFERENCES "public"."qa_bundles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_messages" ADD CONSTRAINT "qa_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_offers" ADD CONSTRAINT "qa_offers_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_threads" ADD CONSTRAINT "qa_threads_fan_id_users_id_fk" FOREIGN KEY ("fan_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qa_threads" ADD CONSTRAINT "qa_threads_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_answers" ADD CONSTRAINT "quiz_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_answers" ADD CONSTRAINT "quiz_answers_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_disputes" ADD CONSTRAINT "quiz_disputes_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_disputes" ADD CONSTRAINT "quiz_disputes_event_id_quiz_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."quiz_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_disputes" ADD CONSTRAINT "quiz_disputes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_events" ADD CONSTRAINT "quiz_events_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_group_tallies" ADD CONSTRAINT "quiz_group_tallies_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_group_tallies" ADD CONSTRAINT "quiz_group_tallies_group_id_fan_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."fan_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_preferences" ADD CONSTRAINT "quiz_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_scorings" ADD CONSTRAINT "quiz_scorings_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_star_answers" ADD CONSTRAINT "quiz_star_answers_quiz_id_quizzes_id_fk" FOREIGN KEY ("quiz_id") REFERENCES "public"."quizzes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_star_answers" ADD CONSTRAINT "quiz_star_answers_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quizzes" ADD CONSTRAINT "quizzes_featured_star_id_users_id_fk" FOREIGN KEY ("featured_star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_intervals" ADD CONSTRAINT "presence_intervals_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presence_intervals" ADD CONSTRAINT "presence_intervals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appeals" ADD CONSTRAINT "appeals_decision_id_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."decisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appeals" ADD CONSTRAINT "appeals_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "banned_identifiers" ADD CONSTRAINT "banned_identifiers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_entries" ADD CONSTRAINT "schedule_entries_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hosted_events" ADD CONSTRAINT "hosted_events_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_event_id_hosted_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."hosted_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seats" ADD CONSTRAINT "seats_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_lines" ADD CONSTRAINT "shipment_lines_shipment_id_shipments_id_fk" FOREIGN KEY ("shipment_id") REFERENCES "public"."shipments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipment_lines" ADD CONSTRAINT "shipment_lines_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shipments" ADD CONSTRAINT "shipments_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "souvenir_events" ADD CONSTRAINT "souvenir_events_souvenir_id_souvenirs_id_fk" FOREIGN KEY ("souvenir_id") REFERENCES "public"."souvenirs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "souvenir_events" ADD CONSTRAINT "souvenir_events_staff_id_users_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "souvenir_settings" ADD CONSTRAINT "souvenir_settings_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "souvenirs" ADD CONSTRAINT "souvenirs_fan_id_users_id_fk" FOREIGN KEY ("fan_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "souvenirs" ADD CONSTRAINT "souvenirs_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "souvenirs" ADD CONSTRAINT "souvenirs_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_fan_id_users_id_fk" FOREIGN KEY ("fan_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_star_id_users_id_fk" FOREIGN KEY ("star_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "star_profiles" ADD CONSTRAINT "star_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "text_terms" ADD CONSTRAINT "text_terms_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_star_id_published_at_id_visibility_index" ON "activities" USING btree ("star_id","published_at","id","visibility");--> statement-breakpoint
CREATE INDEX "activity_likes_activity_id_index" ON "activity_likes" USING btree ("activity_id");--> statement-breakpoint
CREATE INDEX "addresses_user_id_last_used_at_index" ON "addresses" USING btree ("user_id","last_used_at");--> statement-breakpoint
CREATE INDEX "ads_end_at_id_index" ON "ads" USING btree ("end_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "auction_offers_one_buyer_index" ON "auction_offers" USING btree ("auction_id") WHERE "auction_offers"."status" in ('open', 'paid');--> statement-breakpoint
CREATE INDEX "auctions_status_ends_at_id_index" ON "auctions" USING btree ("status","ends_at","id");--> statement-breakpoint
CREATE INDEX "auctions_star_id_created_at_id_index" ON "auctions" USING btree ("star_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bids_bidder_id_auction_id_amount_cents_index" ON "bids" USING btree ("bidder_id","auction_id","amount_cents");--> statement-breakpoint
CREATE INDEX "audit_entries_created_at_id_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_created_at_index" ON "audit_entries" USING btree ("actor_id","created_at");--> statement-breakpoint
CREATE INDEX "audit_entries_target_id_index" ON "audit_entries" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "audition_entries_audition_id_round_entry_number_index" ON "audition_entries" USING btree ("audition_id","round","entry_number");--> statement-breakpoint
CREATE INDEX "auditions_opens_at_id_index" ON "auditions" USING btree ("opens_at","id");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "call_slot_alerts_fan_id_index" ON "call_slot_alerts" USING btree ("fan_id");--> statement-breakpoint
CREATE INDEX "call_slots_star_id_start_at_id_index" ON "call_slots" USING btree ("star_id","start_at","id");--> statement-breakpoint
CREATE INDEX "call_slots_booked_by_start_at_id_index" ON "call_slots" USING btree ("booked_by","start_at","id");--> statement-breakpoint
CREATE INDEX "call_slots_batch_id_index" ON "call_slots" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "call_slots_open_index" ON "call_slots" USING btree ("start_at") WHERE "call_slots"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "cases_unclosed_target_index" ON "cases" USING btree ("target_id","author_id") WHERE "cases"."status" <> 'closed' and "cases"."source" <> 'appeal';--> statement-breakpoint
CREATE INDEX "cases_priority_id_index" ON "cases" USING btree ("priority","id") WHERE "cases"."status" = 'open';--> statement-breakpoint
CREATE INDEX "cases_target_id_index" ON "cases" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "cases_author_id_index" ON "cases" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "cases_closed_at_index" ON "cases" USING btree ("closed_at");--> statement-breakpoint
CREATE INDEX "cases_legal_hold_at_index" ON "cases" USING btree ("legal_hold_at") WHERE "cases"."legal_hold_at" is not null;--> statement-breakpoint
CREATE INDEX "reports_case_id_index" ON "reports" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "fan_groups_member_count_id_index" ON "fan_groups" USING btree ("member_count","id");--> statement-breakpoint
CREATE INDEX "group_members_user_id_index" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "group_message_reactions_message_id_index" ON "group_message_reactions" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "group_messages_group_id_created_at_id_index" ON "group_messages" USING btree ("group_id","created_at","id");--> statement-breakpoint
CREATE INDEX "group_messages_sender_id_created_at_index" ON "group_messages" USING btree ("sender_id","created_at");--> statement-breakpoint
CREATE INDEX "group_messages_reply_to_id_index" ON "group_messages" USING btree ("reply_to_id") WHERE "group_messages"."reply_to_id" is not null;--> statement-breakpoint
CREATE INDEX "greeting_orders_star_id_status_due_at_id_index" ON "greeting_orders" USING btree ("star_id","status","due_at","id");--> statement-breakpoint
CREATE INDEX "greeting_orders_star_id_closed_at_id_index" ON "greeting_orders" USING btree ("star_id","closed_at","id");--> statement-breakpoint
CREATE INDEX "greeting_orders_fan_id_created_at_id_index" ON "greeting_orders" USING btree ("fan_id","created_at","id");--> statement-breakpoint
CREATE INDEX "group_activities_end_at_id_index" ON "group_activities" USING btree ("end_at","id");--> statement-breakpoint
CREATE INDEX "group_activities_group_a_id_end_at_index" ON "group_activities" USING btree ("group_a_id","end_at");--> statement-breakpoint
CREATE INDEX "group_activities_group_b_id_end_at_index" ON "group_activities" USING btree ("group_b_id","end_at");--> statement-breakpoint
CREATE INDEX "group_entries_activity_id_like_count_id_index" ON "group_entries" USING btree ("activity_id","like_count","id");--> statement-breakpoint
CREATE INDEX "group_entries_activity_id_created_at_id_index" ON "group_entries" USING btree ("activity_id","created_at","id");--> statement-breakpoint
CREATE INDEX "group_entries_author_id_created_at_index" ON "group_entries" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "group_entry_likes_entry_id_index" ON "group_entry_likes" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "group_votes_user_id_index" ON "group_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_questions_session_id_created_at_id_index" ON "session_questions" USING btree ("session_id","created_at","id");--> statement-breakpoint
CREATE INDEX "session_questions_author_id_index" ON "session_questions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "credits_user_id_index" ON "credits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "earnings_star_id_created_at_id_index" ON "earnings" USING btree ("star_id","created_at","id");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_ref_id_index" ON "entitlements" USING btree ("user_id","ref_id");--> statement-breakpoint
CREATE INDEX "purchase_intents_buyer_id_created_at_index" ON "purchase_intents" USING btree ("buyer_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "purchase_intents_open_index" ON "purchase_intents" USING btree ("item_id","buyer_id") WHERE "purchase_intents"."status" = 'open';--> statement-breakpoint
CREATE INDEX "purchases_buyer_id_created_at_id_index" ON "purchases" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "purchases_item_id_index" ON "purchases" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "purchases_intent_id_index" ON "purchases" USING btree ("intent_id");--> statement-breakpoint
CREATE INDEX "purchases_undelivered_seller_index" ON "purchases" USING gin ("seller_ids") WHERE "purchases"."status" = 'paid';--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_pending_index" ON "purchases" USING btree ("item_id","buyer_id") WHERE "purchases"."status" = 'pending_payment';--> statement-breakpoint
CREATE INDEX "market_items_created_at_id_index" ON "market_items" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "market_items_price_cents_id_index" ON "market_items" USING btree ("price_cents","id");--> statement-breakpoint
CREATE INDEX "market_items_star_id_created_at_id_index" ON "market_items" USING btree ("star_id","created_at","id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_target_id_index" ON "media" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "media_review_priority_id_index" ON "media" USING btree ("review_priority","id") WHERE "media"."status" = 'pending_review';--> statement-breakpoint
CREATE INDEX "notifications_user_id_deliver_at_id_index" ON "notifications" USING btree ("user_id","deliver_at","id");--> statement-breakpoint
CREATE INDEX "notifications_reminder_key_index" ON "notifications" USING btree ("reminder_key") WHERE "notifications"."reminder_key" is not null;--> statement-breakpoint
CREATE INDEX "notifications_target_id_index" ON "notifications" USING btree ("target_id") WHERE "notifications"."target_id" is not null;--> statement-breakpoint
CREATE INDEX "paid_posts_star_id_published_at_id_visibility_index" ON "paid_posts" USING btree ("star_id","published_at","id","visibility");--> statement-breakpoint
CREATE INDEX "paid_posts_submitted_at_id_index" ON "paid_posts" USING btree ("submitted_at","id") WHERE "paid_posts"."submitted_at" is not null;--> statement-breakpoint
CREATE INDEX "payouts_star_id_created_at_id_index" ON "payouts" USING btree ("star_id","created_at","id");--> statement-breakpoint
CREATE INDEX "qa_bundles_thread_id_index" ON "qa_bundles" USING btree ("thread_id");--> statement-breakpoint
CREATE INDEX "qa_messages_thread_id_created_at_id_index" ON "qa_messages" USING btree ("thread_id","created_at","id");--> statement-breakpoint
CREATE INDEX "qa_messages_waiting_index" ON "qa_messages" USING btree ("thread_id","created_at") WHERE "qa_messages"."question_status" = 'waiting';--> statement-breakpoint
CREATE INDEX "qa_offers_star_id_index" ON "qa_offers" USING btree ("star_id");--> statement-breakpoint
CREATE INDEX "qa_threads_star_id_last_message_at_id_index" ON "qa_threads" USING btree ("star_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "quiz_answers_quiz_id_choice_user_id_index" ON "quiz_answers" USING btree ("quiz_id","choice","user_id");--> statement-breakpoint
CREATE INDEX "quiz_disputes_quiz_id_status_created_at_id_index" ON "quiz_disputes" USING btree ("quiz_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "quiz_events_quiz_id_id_index" ON "quiz_events" USING btree ("quiz_id","id");--> statement-breakpoint
CREATE INDEX "quiz_scores_period_key_correct_count_user_id_index" ON "quiz_scores" USING btree ("period_key","correct_count","user_id");--> statement-breakpoint
CREATE INDEX "quiz_scorings_period_key_index" ON "quiz_scorings" USING btree ("period_key");--> statement-breakpoint
CREATE INDEX "quizzes_state_closes_at_id_index" ON "quizzes" USING btree ("state","closes_at","id");--> statement-breakpoint
CREATE INDEX "quizzes_closes_at_id_index" ON "quizzes" USING btree ("closes_at","id");--> statement-breakpoint
CREATE INDEX "quizzes_featured_star_id_closes_at_id_index" ON "quizzes" USING btree ("featured_star_id","closes_at","id");--> statement-breakpoint
CREATE INDEX "presence_intervals_room_id_connected_at_index" ON "presence_intervals" USING btree ("room_id","connected_at");--> statement-breakpoint
CREATE UNIQUE INDEX "presence_intervals_open_index" ON "presence_intervals" USING btree ("room_id","user_id") WHERE "presence_intervals"."disconnected_at" is null;--> statement-breakpoint
CREATE INDEX "room_members_user_id_index" ON "room_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rooms_starts_at_id_index" ON "rooms" USING btree ("starts_at","id") WHERE "rooms"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "banned_identifiers_user_id_index" ON "banned_identifiers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "decisions_user_id_created_at_id_index" ON "decisions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "schedule_entries_star_id_start_at_index" ON "schedule_entries" USING btree ("star_id","start_at");--> statement-breakpoint
CREATE INDEX "hosted_events_star_id_start_at_id_index" ON "hosted_events" USING btree ("star_id","start_at","id");--> statement-breakpoint
CREATE INDEX "hosted_events_upcoming_index" ON "hosted_events" USING btree ("start_at","id") WHERE "hosted_events"."status" in ('scheduled', 'live');--> statement-breakpoint
CREATE INDEX "seats_event_id_created_at_id_index" ON "seats" USING btree ("event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shipment_lines_listing_id_index" ON "shipment_lines" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "shipments_status_paid_at_id_index" ON "shipments" USING btree ("status","paid_at","id");--> statement-breakpoint
CREATE INDEX "shipments_buyer_id_index" ON "shipments" USING btree ("buyer_id");--> statement-breakpoint
CREATE INDEX "souvenir_events_souvenir_id_id_index" ON "souvenir_events" USING btree ("souvenir_id","id");--> statement-breakpoint
CREATE INDEX "souvenir_settings_signing_fee_cents_star_id_index" ON "souvenir_settings" USING btree ("signing_fee_cents","star_id");--> statement-breakpoint
CREATE INDEX "souvenirs_fan_id_status_changed_at_id_index" ON "souvenirs" USING btree ("fan_id","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "souvenirs_star_id_status_status_changed_at_id_index" ON "souvenirs" USING btree ("star_id","status","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "souvenirs_status_status_changed_at_id_index" ON "souvenirs" USING btree ("status","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "follows_star_id_created_at_index" ON "follows" USING btree ("star_id","created_at");--> statement-breakpoint
CREATE INDEX "star_profiles_status_follower_count_user_id_index" ON "star_profiles" USING btree ("status","follower_count","user_id");--> statement-breakpoint
CREATE INDEX "star_profiles_status_applied_at_index" ON "star_profiles" USING btree ("status","applied_at");--> statement-breakpoint
CREATE INDEX "text_terms_kind_created_at_id_index" ON "text_terms" USING btree ("kind","created_at","id");--> statement-breakpoint
CREATE INDEX "users_hidden_index" ON "users" USING btree ("id") WHERE "users"."deletion_requested_at" is not null or "users"."account_status" = 'banned';--> statement-breakpoint
CREATE INDEX "users_search_name_index" ON "users" USING gin ("search_name" gin_trgm_ops);