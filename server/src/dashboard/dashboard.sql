-- One statement, so that the figures share a snapshot and cross SQLx's thread once.
-- ?1 user id, ?2 now, ?3 due-now cutoff, ?4 draw horizon, ?5 JSON array of [start, end) instants.
SELECT
    display_name,
    role,

    (SELECT count(*) FROM notifications WHERE user_id = ?1 AND read_at IS NULL)
        AS "unread_notification_count!: u32",

    (SELECT coalesce(sum(paid_amount), 0) FROM dues
     WHERE user_id = ?1 AND paid_amount > 0 AND (+group_id, +share_index) IN (
         SELECT group_id, share_index FROM memberships CROSS JOIN shares USING (group_id, user_id)
         WHERE user_id = ?1 AND status = 'active' AND won_round_id IS NULL))
        AS "total_saved!: Santim",

    (SELECT coalesce(sum(captured_amount - refund_amount), 0) FROM payments
     WHERE user_id = ?1 AND status = 'confirmed')
        AS "total_paid!: Santim",

    (SELECT coalesce(sum(amount), 0) FROM payouts
     WHERE user_id = ?1 AND status = 'confirmed' AND kind = 'pot')
        AS "total_received!: Santim",

    (SELECT coalesce(sum(amount - paid_amount), 0) FROM dues WHERE user_id = ?1)
        AS "total_outstanding!: Santim",

    (SELECT json_object(
                'active', count(*) FILTER (WHERE groups.status = 'active'),
                'waiting', count(*) FILTER (WHERE groups.status IN ('draft', 'pendingReview', 'open')))
     FROM memberships CROSS JOIN groups ON groups.id = group_id
     WHERE user_id = ?1 AND memberships.status IN ('active', 'pending'))
        AS "group_counts!: Json<GroupCounts>",

    (SELECT json_group_array(json_object(
                'amount', amount, 'overdueAmount', overdue_amount, 'overdueRoundCount', round_count))
     FROM (SELECT sum(amount - paid_amount) AS amount,
                  sum(iif(overdue_at <= ?2, amount - paid_amount, 0)) AS overdue_amount,
                  count(DISTINCT round_number) FILTER (WHERE overdue_at <= ?2) AS round_count
           FROM dues WHERE user_id = ?1 AND paid_amount < dues.amount AND overdue_at <= ?3
           GROUP BY group_id ORDER BY min(due_date), group_id))
        AS "due_now_groups!: Json<Vec<DueNowGroup>>",

    (SELECT json_group_array(json_object(
                'group_id', hex(group_id),
                'group_name', (SELECT name FROM groups WHERE id = group_id),
                'round_number', round_number, 'due_date', due_date, 'overdue_at', overdue_at,
                'share_count', share_count, 'paid_amount', paid_amount, 'balance', balance))
     FROM (SELECT group_id, round_number, due_date, overdue_at, count(*) AS share_count,
                  sum(paid_amount) AS paid_amount, sum(amount - paid_amount) AS balance
           FROM dues WHERE user_id = ?1 AND dues.paid_amount < amount
           GROUP BY due_date, group_id ORDER BY due_date, group_id LIMIT 5))
        AS "next_dues!: Json<Vec<NextDueRow>>",

    (SELECT json_group_array(json_object(
                'round_id', hex(round_id), 'round_number', number, 'group_id', hex(group_id),
                'group_name', name, 'draw_at', draw_at, 'pot_amount', pot_amount))
     FROM (SELECT rounds.id AS round_id, number, rounds.group_id, name, draw_at, pot_amount
           FROM memberships
           CROSS JOIN groups ON groups.id = memberships.group_id
           CROSS JOIN rounds ON rounds.group_id = groups.id
           -- The unary plus keeps the planner off the platform-wide index on draw_at.
           WHERE user_id = ?1 AND memberships.status = 'active' AND groups.status = 'active'
             AND +winner_share_id IS NULL AND +draw_at <= ?4
           ORDER BY +draw_at, rounds.group_id LIMIT 10))
        AS "upcoming_draws!: Json<Vec<UpcomingDrawRow>>",

    (SELECT json_group_array((
                SELECT coalesce(sum(captured_amount - refund_amount), 0) FROM payments
                WHERE user_id = ?1 AND status = 'confirmed'
                  AND confirmed_at >= month.value ->> 0 AND confirmed_at < month.value ->> 1))
     FROM json_each(?5) AS month)
        AS "monthly_paid_amounts!: Json<Vec<Santim>>",

    (SELECT json_object('id', hex(id), 'amount', amount) FROM payments
     WHERE user_id = ?1 AND status = 'initiated' AND provider_ref IS NOT NULL
     ORDER BY created_at DESC LIMIT 1)
        AS "pending_payment?: Json<PendingPayment>",

    (SELECT json_object('id', hex(id), 'kind', kind, 'amount', amount) FROM payouts
     WHERE user_id = ?1 AND status IN ('pending', 'sent') AND amount > 0
     ORDER BY created_at DESC LIMIT 1)
        AS "pending_payout?: Json<PendingPayout>",

    CASE role WHEN 'reviewer' THEN json_object(
        'groupCount', (SELECT count(*) FROM groups WHERE status = 'pendingReview'),
        'payoutCount', (SELECT count(*) FROM payouts WHERE status <> 'confirmed'))
    END AS "review_queue?: Json<ReviewQueueCounts>"
FROM users WHERE id = ?1
