"""The thread between a buyer and their agent, and reports about its participants."""
