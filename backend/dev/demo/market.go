package demo

import "context"

func (seeder *seeder) seedMarket(context.Context) error {
	return nil
}
