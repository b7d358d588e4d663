CREATE VIRTUAL TABLE `itemSearch` USING fts4(`terms`, matchinfo=fts3, prefix="1,2,3,4,5,6");
--> statement-breakpoint
CREATE VIRTUAL TABLE `voucherSearch` USING fts4(`terms`, matchinfo=fts3);
