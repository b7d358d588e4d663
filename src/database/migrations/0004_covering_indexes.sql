DROP INDEX `autoMatchedOpenItems`;--> statement-breakpoint
CREATE INDEX `unsettledOpenItemsByDate` ON `openItems` (`sortKey`,`type`,`side`,`dueDate`,`debitPaise`,`creditPaise`,`remainingPaise`) WHERE "openItems"."remainingPaise" <> 0;--> statement-breakpoint
CREATE INDEX `autoMatchedOpenItems` ON `openItems` (`partyId`,`side`,`sortKey`,`remainingPaise`,`unallocatedPaise`,`voucherId`) WHERE "openItems"."remainingPaise" <> "openItems"."unallocatedPaise";--> statement-breakpoint
DROP INDEX `vouchersByParty`;--> statement-breakpoint
CREATE INDEX `vouchersByParty` ON `vouchers` (`partyId`,`sortKey`,`type`,`isCancelled`,`date`) WHERE "vouchers"."partyId" is not null;